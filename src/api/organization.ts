import { useMutation, useQuery } from '@tanstack/react-query';
import { editOrganization, getOrganization, listTimezones } from './generated';
import type { OrganizationChanges } from './generated/lanyard.schemas';

export function useOrganizationQuery() {
  return useQuery({ queryKey: ['organization'], queryFn: () => getOrganization() });
}

/** The stored profile follows through Home's query, which every write refreshes. */
export function useEditOrganizationMutation() {
  return useMutation({ mutationFn: (changes: OrganizationChanges) => editOrganization(changes) });
}

export function useTimezoneListQuery() {
  return useQuery({ queryKey: ['timezones'], queryFn: () => listTimezones() });
}
