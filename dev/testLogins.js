const PASSWORD = 'sedgeline-dev';

/** The accounts of the local server. The production server has none until an operator creates them. */
export const TEST_LOGINS = {
  lead: { email: 'lead@example.com', password: PASSWORD, displayName: 'Project Lead' },
  consultant: { email: 'consultant@example.com', password: PASSWORD, displayName: 'Field Consultant' },
  outsider: { email: 'outsider@example.com', password: PASSWORD, displayName: 'Outside Consultant' },
};
