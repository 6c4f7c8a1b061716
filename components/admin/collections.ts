import type { AdministeredCollection } from "../../domain/lookups/administered";
import type { GlyphName } from "../kit/Glyph";

interface CollectionInfo {
  title: string;
  description: string;
  glyph: GlyphName;
  path: string;
}

export const adminCollections: Record<AdministeredCollection, CollectionInfo> = {
  users: {
    title: "Users",
    description: "Who can sign in, and with which roles",
    glyph: "users",
    path: "/admin/users",
  },
  departments: {
    title: "Departments",
    description: "Each has a head, who decides its purchases",
    glyph: "grid",
    path: "/admin/departments",
  },
  costCentres: {
    title: "Cost centres",
    description: "What a department's purchases are charged to",
    glyph: "briefcase",
    path: "/admin/cost-centres",
  },
  deliveryLocations: {
    title: "Delivery locations",
    description: "Where orders are sent",
    glyph: "map-pin",
    path: "/admin/locations",
  },
};
