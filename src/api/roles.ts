import { useMutation, useQuery } from '@tanstack/react-query';
import { createRole, deleteRole, editRole, getRole, listRoles } from './generated';
import type { NewRole, RoleChanges } from './generated/lanyard.schemas';

export function useRoleListQuery() {
  return useQuery({ queryKey: ['roles', 'list'], queryFn: () => listRoles() });
}

/** Only a custom role has a detail. A built-in one is complete in the list. */
export function useCustomRoleQuery(id: string) {
  return useQuery({ queryKey: ['roles', 'detail', id], queryFn: () => getRole(id) });
}

export function useCreateRoleMutation() {
  return useMutation({ mutationFn: (role: NewRole) => createRole(role) });
}

export function useEditRoleMutation(id: string) {
  return useMutation({ mutationFn: (changes: RoleChanges) => editRole(id, changes) });
}

export function useDeleteRoleMutation(id: string) {
  return useMutation({ mutationFn: () => deleteRole(id) });
}
