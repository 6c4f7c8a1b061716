import type { PropsWithChildren } from "react";
import type { User } from "../../domain/model";
import { fieldLabels, formatRoles } from "../../domain/words/labels";
import { useDepartment } from "../../lib/reading/masterData";
import { Badge } from "../kit/Badge";
import { Fact } from "../kit/Fact";
import { HStack, Card } from "../kit/layout";
import { Txt } from "../kit/Txt";

export function ProfileCard({ user, children }: PropsWithChildren<{ user: User }>) {
  const department = useDepartment(user.departmentId).data;
  return (
    <Card gap="m">
      <HStack wrap spaceBetween>
        <Txt as="heading">{user.displayName}</Txt>
        {!user.active && <Badge label="Deactivated" />}
      </HStack>
      <Fact label={fieldLabels.email} value={user.email} />
      {department && <Fact label={fieldLabels.departmentId} value={department.name} />}
      <Fact label={fieldLabels.roles} value={formatRoles(user.roles)} />
      {children}
    </Card>
  );
}
