import type { AdministeredCollection } from "../../domain/lookups/administered";
import type { IconName } from "../kit/Icon";

interface CollectionInfo {
  title: string;
  description: string;
  icon: IconName;
  path: string;
}

export const adminCollections: Record<AdministeredCollection, CollectionInfo> = {
  users: {
    title: "Users",
    description: "Who can sign in, and with which roles",
    icon: "users",
    path: "/admin/users",
  },
  departments: {
    title: "Departments",
    description: "A department's head decides its purchases",
    icon: "grid",
    path: "/admin/departments",
  },
  costCentres: {
    title: "Cost centres",
    description: "What a department's purchases are charged to",
    icon: "briefcase",
    path: "/admin/cost-centres",
  },
  deliveryLocations: {
    title: "Delivery locations",
    description: "Where orders are sent",
    icon: "map-pin",
    path: "/admin/locations",
  },
};
