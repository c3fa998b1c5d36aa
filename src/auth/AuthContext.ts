import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PermissionKey, Profile } from '../services/generated/api';
import type { AuthController } from './AuthController';
import type { UserSession } from './UserSession';

export const AuthContext = createContext<AuthController | null>(null);

/** Provided to the signed-in screens only, so they never see a null user. */
export const UserSessionContext = createContext<UserSession | null>(null);

export function useAuth(): AuthController {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}

export function useCurrentUser(): Profile {
  return useStore(useUserSession().store).profile;
}

export function useHasPermission(key: PermissionKey): boolean {
  return useCurrentUser().permissions.includes(key);
}
