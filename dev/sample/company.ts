import type { StaffId } from "./logins";

interface SampleDepartment {
  name: string;
  head: StaffId;
  members: StaffId[];
  parent?: string;
}

/** A maker of measuring instruments. A parent comes before the departments under it. */
export const departments: Record<string, SampleDepartment> = {
  operations: { name: "Operations", head: "vikram", members: ["imran", "gurpreet", "lakshmi"] },
  engineering: {
    name: "Engineering",
    head: "meera",
    members: ["asha", "rohan", "divya", "kiran"],
    parent: "operations",
  },
  quality: { name: "Quality", head: "joseph", members: ["tanvi"], parent: "operations" },
  marketing: { name: "Marketing", head: "farah", members: ["arjun"] },
};

/** By code, which is also the ID. */
export const costCentres = {
  "OPS-01": { name: "Facilities", departmentId: "operations" },
  "OPS-02": { name: "Stores and dispatch", departmentId: "operations" },
  "ENG-01": { name: "Lab and tools", departmentId: "engineering" },
  "ENG-02": { name: "IT equipment", departmentId: "engineering" },
  "QLY-01": { name: "Inspection", departmentId: "quality" },
  "MKT-01": { name: "Events", departmentId: "marketing" },
  "MKT-02": { name: "Content studio", departmentId: "marketing" },
};

export const locations = {
  bengaluru: {
    label: "Bengaluru office",
    addressText: "3rd Floor, Kaveri House, 14th Main Road\nHSR Layout, Bengaluru 560102",
  },
  pune: { label: "Pune plant", addressText: "Stores gate, Plot 27, MIDC Phase II\nChakan, Pune 410501" },
  gurugram: { label: "Gurugram sales office", addressText: "Unit 508, Aravali Tower\nSector 44, Gurugram 122003" },
};
