import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { matchAny, toEntry, toRow } from './rows.js';
import { users } from './schema/accounts.js';
import { projectMembers, projects } from './schema/records.js';

/**
 * @param {object} database - a Drizzle database or transaction
 * @returns {object} the store's queries for projects and their members
 */
export function createProjectQueries(database) {
  const selectProjects = (ids) =>
    database.select().from(projects).where(matchAny(projects.id, ids)).orderBy(projects.id);

  // A separate statement: one that had waited for a row lock would still see the members from before the wait.
  async function addMembers(projectRows) {
    if (projectRows.length === 0) return [];
    const projectIds = projectRows.map((row) => row.id);
    const memberRows = await database
      .select({
        projectId: projectMembers.projectId,
        member: { id: users.id, email: users.email, displayName: users.displayName },
      })
      .from(projectMembers)
      .innerJoin(users, eq(users.id, projectMembers.userId))
      .where(matchAny(projectMembers.projectId, projectIds))
      .orderBy(projectMembers.joinOrder);
    const memberRowsByProject = groupBy(memberRows, (row) => row.projectId);

    return projectRows.map((row) => {
      const members = (memberRowsByProject[row.id] ?? []).map(({ member }) => member);
      return toEntry('project', { ...row, projectId: row.id, memberIds: members.map(({ id }) => id), members });
    });
  }

  return {
    /** Returns the entries of the projects that exist, with their members, ordered by id. */
    async listProjects(ids) {
      return addMembers(await selectProjects(ids));
    },

    /** Like listProjects, and holds an `update` or `share` lock on each row. The id order prevents deadlocks. */
    async lockProjects(ids, lockStrength) {
      return addMembers(await selectProjects(ids).for(lockStrength));
    },

    async listProjectIds(userId) {
      const rows = await database.select().from(projectMembers).where(eq(projectMembers.userId, userId));
      return rows.map((row) => row.projectId);
    },

    /** Returns false when the id is taken. */
    async insertProject(entry) {
      const { rowCount } = await database.insert(projects).values(toRow(entry)).onConflictDoNothing();
      return rowCount === 1;
    },

    /** Also deletes the project's memberships and records. */
    async deleteProject(id) {
      await database.delete(projects).where(eq(projects.id, id));
    },

    async insertMember(projectId, userId) {
      await database.insert(projectMembers).values({ projectId, userId });
    },

    async deleteMember(projectId, userId) {
      await database
        .delete(projectMembers)
        .where(and(eq(projectMembers.projectId, projectId), eq(projectMembers.userId, userId)));
    },
  };
}
