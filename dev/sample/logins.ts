import type { Role } from "../../domain/model";

export const SAMPLE_PASSWORD = "sample-seal-2468";

const login = (mailbox: string, displayName: string, ...roles: Role[]) => ({
  email: `${mailbox}@mohar.example`,
  displayName,
  roles,
});

export const firstAdmin = login("admin", "Nandini Kulkarni", "admin");

/** Everyone whom the first admin adds, by user ID. */
export const staff = {
  asha: login("requester", "Asha Rao", "requester"),
  meera: login("hod", "Meera Iyer", "requester", "hod"),
  imran: login("buyer", "Imran Shaikh", "buyer"),
  lakshmi: login("finance", "Lakshmi Narayanan", "finance"),
  vikram: login("director", "Vikram Menon", "hod"),
  rohan: login("engineer", "Rohan Deshpande", "requester"),
  divya: login("designer", "Divya Krishnan", "requester"),
  kiran: login("leaver", "Kiran Patil", "requester"),
  gurpreet: login("stores", "Gurpreet Singh", "requester", "buyer"),
  joseph: login("quality.head", "Joseph Mathew", "hod"),
  tanvi: login("inspector", "Tanvi Joshi", "requester"),
  farah: login("marketing.head", "Farah Siddiqui", "hod"),
  arjun: login("events", "Arjun Banerjee", "requester"),
};

export type StaffId = keyof typeof staff;

/** Without Kiran, whom the sample deactivates. */
export const sampleLogins = [...Object.values(staff), firstAdmin].filter((person) => person !== staff.kiran);
