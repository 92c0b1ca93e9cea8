/** Every audited action, named "<subject type>.<event>", with its text on the Activity page. Names are stored. */
export const AUDIT_ACTION_LABELS = {
  "pairing.code_issued": "Pairing code issued",
  "pairing.created": "Device paired",
  "pairing.unpaired": "Device unpaired",
  "pairing.revoked": "Device revoked",
  "session.outcome_recorded": "Outcome recorded",
  "session.comment_added": "Comment added",
  "session.serial_corrected": "Serial corrected",
  "session.photo_removed": "Photo removed",
  "export.created": "Records exported",
  "staff.invited": "Staff member invited",
  "staff.link_issued": "Sign-in link created",
  "staff.invitation_accepted": "Invitation accepted",
  "staff.password_reset": "Password reset",
  "staff.password_changed": "Password changed",
  "staff.updated": "Staff member changed",
  "staff.deactivated": "Staff member deactivated",
  "staff.reactivated": "Staff member reactivated",
  "store.created": "Store added",
  "store.updated": "Store changed",
};

export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

// Object.keys types its result as string[].
export const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_LABELS) as AuditAction[];
