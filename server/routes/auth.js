import { newPasswordSchema } from '@sedgeline/domain/passwords.js';
import { Router } from 'express';
import { z } from 'zod';
import { changePassword, logIn, logOut, refreshSession } from '../services/sessions.js';
import { emailSchema, parseInput, passwordSchema } from '../validation.js';
import { getBearerToken, readJsonBody, requireUser } from './middleware.js';

const loginSchema = z.object({ email: emailSchema, password: passwordSchema });
const refreshSchema = z.object({ refreshToken: z.string() });
const logoutSchema = refreshSchema.partial().default({});
const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

/** Creates the `/auth` routes. */
export function createAuthRoutes(context) {
  const router = Router();

  router.post('/auth/login', readJsonBody(), async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    response.json(await logIn(context, { ...credentials, address: request.ip }));
  });

  router.post('/auth/refresh', readJsonBody(), async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/logout', readJsonBody(), async (request, response) => {
    const { refreshToken } = parseInput(logoutSchema, request.body);
    await logOut(context, refreshToken ?? getBearerToken(request));
    response.json({});
  });

  router.post('/auth/password', requireUser(context), readJsonBody(), async (request, response) => {
    const passwords = parseInput(passwordChangeSchema, request.body);
    await changePassword(context, request.user, { ...passwords, sessionId: request.sessionId, address: request.ip });
    response.json({});
  });

  return router;
}
