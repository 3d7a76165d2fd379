import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { directoryQueryOptions } from './directory';
import {
  createUser,
  disableUser,
  editUser,
  enableUser,
  getOneTimePasswordSummary,
  getUser,
  issueOneTimePasswords,
  listUsers,
  resetUserPassword,
} from './generated';
import type {
  ListUsersParams,
  NewUser,
  OneTimePasswordBatch,
  OneTimePasswordBatchRequest,
  UserChanges,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

/** The refresh that follows every write skips the directory, so a change of users calls this. */
export function invalidateDirectory(): void {
  void queryClient.invalidateQueries({ queryKey: directoryQueryOptions.queryKey });
}

export function useUserListQuery(params: ListUsersParams) {
  return useInfiniteQuery(createListQueryOptions('users', listUsers, params));
}

export function useUserQuery(id: string) {
  return useQuery({ queryKey: ['users', 'detail', id], queryFn: () => getUser(id) });
}

export function useCreateUserMutation() {
  return useMutation({
    mutationFn: (user: NewUser) => createUser(user),
    onSuccess: invalidateDirectory,
  });
}

export function useEditUserMutation(id: string) {
  return useMutation({
    mutationFn: (changes: UserChanges) => editUser(id, changes),
    onSuccess: invalidateDirectory,
  });
}

/** Adds `roleId` to the current roles of a user. */
export function useAssignRoleMutation(roleId: string) {
  return useMutation({
    async mutationFn(userId: string) {
      const { roles, version } = await getUser(userId);
      if (!roles.includes(roleId)) await editUser(userId, { roles: [...roles, roleId], version });
    },
  });
}

export function useSetUserDisabledMutation(id: string) {
  return useMutation({
    mutationFn: (disabled: boolean) => (disabled ? disableUser(id) : enableUser(id)),
    onSuccess: invalidateDirectory,
  });
}

export function useResetPasswordMutation(id: string) {
  return useMutation({ mutationFn: () => resetUserPassword(id) });
}

export function useOneTimePasswordSummaryQuery(siteId: string | undefined) {
  return useQuery({
    queryKey: ['users', 'oneTimePasswordSummary', { siteId }],
    queryFn: () => getOneTimePasswordSummary({ siteId }),
    placeholderData: keepPreviousData,
  });
}

interface PasswordBatchOptions {
  onBatch: (batch: OneTimePasswordBatch) => void;
  isCancelled: () => boolean;
}

/** Requests one batch after another, from `request.cursor` to the last one. */
export function useIssuePasswordsMutation({ onBatch, isCancelled }: PasswordBatchOptions) {
  return useMutation({
    async mutationFn(request: OneTimePasswordBatchRequest) {
      let { cursor } = request;
      do {
        const batch = await issueOneTimePasswords({ ...request, cursor });
        onBatch(batch);
        cursor = batch.nextCursor ?? undefined;
      } while (cursor !== undefined && !isCancelled());
    },
  });
}
