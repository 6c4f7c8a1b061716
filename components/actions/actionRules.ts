import type { ComponentType } from "react";
import type { Action, AnyRecord, Instant, User } from "../../domain/model";
import type { Route } from "../../domain/routing";
import { canPerformAction } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/intent";
import type { ActionButtonProps } from "../kit/ActionButton";
import type { SheetProps } from "./NoteSheet";

interface ActionAppearance extends Pick<ActionButtonProps, "label" | "variant" | "icon"> {
  /** The second line of its row in a menu. */
  detail?: string;
}

export type SheetAction = ActionAppearance & { SheetComponent: ComponentType<SheetProps> };
type LocalAction = ActionAppearance & { run: (record: AnyRecord) => void; needsConnection?: boolean };
type CommandAction = ActionAppearance & { intent: Intent; success: string };

/** A menu sends no command without a confirmation. */
export type MenuAction = SheetAction | LocalAction;
export type RecordAction = MenuAction | CommandAction;

export interface ActionContext {
  record: AnyRecord;
  viewer: User;
  now: Instant;
  /** Who would get the record if it were rerouted. */
  route?: Route | null;
}

export type ActionPredicate = (context: ActionContext) => boolean;

/** An action that is offered while every predicate in `when` holds. */
export type ActionRule<A extends RecordAction = RecordAction> = A & { when: ActionPredicate[] };

/** Holds if the workflow allows the viewer any of `actions`. */
export const can =
  (...actions: Action[]): ActionPredicate =>
  ({ viewer, record, now }) =>
    actions.some((action) => canPerformAction(viewer, action, record, now));

export const not =
  (predicate: ActionPredicate): ActionPredicate =>
  (context) =>
    !predicate(context);

export const selectActions = <A extends RecordAction>(rules: ActionRule<A>[], context: ActionContext): A[] =>
  rules.filter(({ when }) => when.every((predicate) => predicate(context)));
