import { listPendingDeletions, processDeletion } from '../services/deletionRequests.js';
import { transferProject } from '../services/members.js';
import { listProjects } from '../services/projects.js';
import { createUser, disableUser, enableUser, requireUserByEmail, resetPassword } from '../services/users.js';
import { readPassword } from './readPassword.js';

/** The operator commands. Each is also a script of package.json. `run` takes the context and then `parameters`. */
export const COMMANDS = {
  'user:create': {
    parameters: ['EMAIL', 'NAME'],
    async run(context, email, displayName) {
      const user = await createUser(context, { email, displayName, password: await readPassword() });
      console.log(`Created ${user.email} with the id ${user.id}.`);
    },
  },

  'user:disable': {
    parameters: ['EMAIL'],
    async run(context, email) {
      await disableUser(context, email);
      console.log(`Disabled ${email} and ended their sessions.`);
    },
  },

  'user:enable': {
    parameters: ['EMAIL'],
    async run(context, email) {
      await enableUser(context, email);
      console.log(`Enabled ${email}.`);
    },
  },

  'user:reset-password': {
    parameters: ['EMAIL'],
    async run(context, email) {
      await resetPassword(context, { email, password: await readPassword() });
      console.log(`Reset the password of ${email} and ended their sessions.`);
    },
  },

  'project:list': {
    parameters: ['EMAIL'],
    async run(context, email) {
      const user = await requireUserByEmail(context.store, email);
      const projects = await listProjects(context, user);
      if (projects.length === 0) console.log(`${email} has no projects.`);
      for (const { id, ownerId, name } of projects) {
        // Quoting escapes any terminal control characters in a user's text.
        console.log([id, ownerId === user.id ? 'lead' : 'member', JSON.stringify(name)].join('\t'));
      }
    },
  },

  'project:transfer': {
    parameters: ['PROJECT_ID', 'EMAIL'],
    async run(context, projectId, email) {
      await transferProject(context, { projectId, email });
      console.log(`${email} is now the lead of project ${projectId}.`);
    },
  },

  'deletion:list': {
    parameters: [],
    async run(context) {
      const pendingDeletions = await listPendingDeletions(context);
      if (pendingDeletions.length === 0) console.log('No deletion request is pending.');
      for (const { deletionRequest, user } of pendingDeletions) {
        console.log(`${deletionRequest.requestedAt}\t${user.email}`);
      }
    },
  },

  'deletion:process': {
    parameters: [],
    needsFileStorage: true,
    async run(context) {
      const pendingDeletions = await listPendingDeletions(context);
      if (pendingDeletions.length === 0) console.log('No deletion request is pending.');
      for (const pendingDeletion of pendingDeletions) {
        await processDeletion(context, pendingDeletion);
        console.log(`Erased the user with the id ${pendingDeletion.user.id}.`);
      }
    },
  },
};
