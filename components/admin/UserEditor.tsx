import { useState } from "react";
import { getLostRoles } from "../../domain/holders";
import { lengths } from "../../domain/limits";
import { ROLES, type Role, type User } from "../../domain/model";
import { userFields } from "../../domain/schemas/admin";
import { PASSWORD_LINK_HELP } from "../../domain/words/invitation";
import { fieldLabels, roleLabels } from "../../domain/words/labels";
import { usePasswordLink } from "../../lib/admin/usePasswordLink";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useViewer } from "../../lib/session/viewer";
import { Callout } from "../kit/Callout";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DepartmentField } from "../kit/DepartmentField";
import { FieldFrame } from "../kit/FieldFrame";
import { TextField } from "../kit/TextField";
import { EditorSheet, type EditorProps } from "./EditorSheet";
import { DepartureNotice } from "./HeldRecords";

const DEFAULT_ROLES: Role[] = ["requester"];

function RolesField({ value: roles, onChange }: Binding<Role[]>) {
  const toggleRole = (role: Role) =>
    onChange(roles.includes(role) ? roles.filter((other) => other !== role) : [...roles, role]);

  return (
    <FieldFrame label={fieldLabels.roles} hint={roles.length === 0 ? "Without a role they cannot sign in." : undefined}>
      <ChipGroup label={fieldLabels.roles}>
        {ROLES.map((role) => (
          <ChoiceChip
            key={role}
            role="checkbox"
            label={roleLabels[role]}
            selected={roles.includes(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function getEmailHint(user: User | null, hasNewEmail: boolean) {
  if (!user) return `They get a link here to set their own password. ${PASSWORD_LINK_HELP}`;
  if (!hasNewEmail) return undefined;
  return `Saving signs them out, replaces their password and mails a link to this address. ${PASSWORD_LINK_HELP}`;
}

export function UserEditor({ item, onClose }: EditorProps<User>) {
  const passwordLink = usePasswordLink();
  const storedValues = {
    email: item?.email ?? "",
    displayName: item?.displayName ?? "",
    roles: item?.roles ?? DEFAULT_ROLES,
    departmentId: item?.departmentId ?? null,
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, userFields);
  const removesOwnAdminRole = useViewer().id === item?.id && !form.values.roles.includes("admin");
  // `item` can already hold the saved address by the time that `onSaved` is called.
  const [initialEmail] = useState(item?.email);
  const email = userFields.shape.email.safeParse(form.values.email).data ?? "";
  const hasNewEmail = email !== initialEmail;
  const lostRoles = item ? getLostRoles(item, form.values) : [];

  return (
    <EditorSheet
      collection="users"
      item={item}
      buildIntent={() => form.whenValid((fields) => ({ name: "setUpUser", fields }))}
      form={form}
      activeField={form.bind("active")}
      onClose={onClose}
      onSaved={hasNewEmail ? ({ id }) => passwordLink.mutate({ id, email }) : undefined}
      notice={item && lostRoles.length > 0 && <DepartureNotice user={item} lostRoles={lostRoles} />}
    >
      <TextField
        label={fieldLabels.email}
        hint={getEmailHint(item, hasNewEmail)}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind("email")}
      />
      <TextField
        label={fieldLabels.displayName}
        limit={lengths.name.max}
        autoCapitalize="words"
        {...form.bind("displayName")}
      />
      <RolesField {...form.bind("roles")} />
      {removesOwnAdminRole && (
        <Callout role="alert" message="You will lose access to Admin" help="Only another admin can give it back." />
      )}
      <DepartmentField none="None" {...form.bind("departmentId")} />
    </EditorSheet>
  );
}
