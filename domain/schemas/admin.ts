import * as z from "zod";
import { lengths } from "../limits";
import { ROLES } from "../model";
import { email, id, orNull, requiredText } from "./text";

const active = z.boolean("Must be true or false");
const name = requiredText(lengths.name, "Enter a name");

const roles = z
  .array(z.unknown(), "Must be a list of roles")
  .max(ROLES.length, "Name each role once")
  .pipe(z.array(z.enum(ROLES)))
  .transform((roles) => ROLES.filter((role) => roles.includes(role)));

export const userFields = z.object({ email, displayName: name, roles, departmentId: orNull(id()), active });

export const departmentFields = z.object({
  name,
  hodUserId: orNull(id()),
  parentDepartmentId: orNull(id()),
  active,
});

export const costCentreFields = z.object({
  code: requiredText(lengths.name, "Enter a code"),
  name,
  departmentId: id("Choose a department"),
  active,
});

export const locationFields = z.object({
  label: requiredText(lengths.name, "Enter a label"),
  addressText: requiredText(lengths.address, "Enter the address"),
  active,
});
