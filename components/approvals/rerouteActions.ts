import { isRerouteHelpful } from "../../domain/rerouting";
import { can, not, type ActionPredicate, type ActionRule } from "../actions/actionRules";
import { RerouteSheet } from "./RerouteSheet";

const changesApprover: ActionPredicate = (context) =>
  can("reroute")(context) && Boolean(context.route && context.route.approver.id !== context.record.hodId);
const routesToViewer: ActionPredicate = ({ viewer, route }) => route?.approver.id === viewer.id;

const isHelpful: ActionPredicate = ({ record, route }) => isRerouteHelpful({ record, route: route ?? null });

const reroute = { icon: "shuffle", SheetComponent: RerouteSheet } as const;

export const rerouteRules: ActionRule[] = [
  { ...reroute, label: "Hand over", when: [can("approve"), isHelpful] },
  { ...reroute, label: "Take over", when: [changesApprover, routesToViewer] },
  { ...reroute, label: "Reroute", when: [can("reroute"), not(can("approve")), not(routesToViewer), isHelpful] },
];
