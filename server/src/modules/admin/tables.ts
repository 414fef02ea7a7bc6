export interface OfficerTables {
  officers: { email: string };
  officerSessions: { tokenHash: string; email: string; expiresAt: Date };
}
