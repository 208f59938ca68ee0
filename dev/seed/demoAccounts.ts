/** The accounts that the dev panel signs in to. */
export const DEMO_ACCOUNTS = {
  teacher: { role: "teacher", name: "Meera Iyer", contact: "+919000000001" },
  student: { role: "student", name: "Ananya Sharma", contact: "+919000000002" },
  parent: { role: "parent", name: "Rekha Sharma", contact: "+919000000003" },
} as const;
