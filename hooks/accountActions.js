import { useMutation, useQueryClient } from "@tanstack/react-query";
import { changeEmail, deleteAccount, requestEmailCode } from "../api/account";
import { useApiClient, useSession } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";
import { ACCOUNT_QUERY_KEY } from "./account";
import { useReminder } from "./reminder";

/** Returns a function that caches an account from a response, in place of any older request. */
export function useCacheAccount() {
  const queryClient = useQueryClient();
  return async (account) => {
    await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  };
}

export function useRequestEmailCodeMutation() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email) => requestEmailCode(apiClient, email) });
}

export function useChangeEmailMutation() {
  const apiClient = useApiClient();
  const cacheAccount = useCacheAccount();
  return useMutation({
    mutationFn: ({ email, code }) => changeEmail(apiClient, { email, code }),
    onSuccess: cacheAccount
  });
}

function useRemoveAccountFromPhone() {
  const { signOut } = useSession();
  const { disableReminder } = useReminder();

  return async () => {
    try {
      await disableReminder();
    } finally {
      await signOut();
    }
  };
}

export function useSignOutMutation() {
  const { showToast } = useToast();
  return useMutation({
    mutationFn: useRemoveAccountFromPhone(),
    onError: () => showToast("この端末のデータを、一部削除できませんでした", "error")
  });
}

export function useDeleteAccountMutation() {
  const apiClient = useApiClient();
  const removeAccountFromPhone = useRemoveAccountFromPhone();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => deleteAccount(apiClient),
    async onSuccess() {
      await removeAccountFromPhone();
      showToast("アカウントを削除しました");
    }
  });
}
