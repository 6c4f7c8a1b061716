export type { Action } from "../actions";
export * from "./administered";
export * from "./common";
export * from "./orders";
export * from "./records";
