import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns";
import { useEffect, useRef, useState } from "react";
import { importArchive, openArchiveDownload } from "../api/archives";
import { useServices } from "../contexts/ServicesContext";
import { useApiClient, useSession } from "../contexts/SessionContext";
import { ACCOUNT_QUERY_KEY } from "./account";
import { useSyncStatus } from "./sync";

export class InsufficientStorageError extends Error {}

/**
 * A mutation with an integer percentage and cancelTransfer. Unmounting cancels it too.
 * runTransfer receives { signal, reportProgress(ratio) }, then the argument of mutate.
 */
function useTransferMutation(runTransfer, mutationOptions) {
  const abortControllerRef = useRef(null);
  const [percentage, setPercentage] = useState(0);
  const mutation = useMutation({
    ...mutationOptions,
    onMutate() {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      setPercentage(0);
    },
    async mutationFn(variables) {
      const reportProgress = (ratio) => setPercentage(Math.min(Math.floor(ratio * 100), 100));
      const abortController = abortControllerRef.current;
      try {
        return await runTransfer({ signal: abortController.signal, reportProgress }, variables);
      } catch (error) {
        // Only an abort stops expo/fetch, which otherwise buffers the unread body in memory.
        abortController.abort();
        throw error;
      }
    }
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelTransfer() {
    if (!mutation.isPending) return;
    // Resetting first keeps the abort from being shown as a failure.
    mutation.reset();
    abortControllerRef.current.abort();
  }

  return { ...mutation, percentage, cancelTransfer };
}

/** Downloads the diary. data is the temporary file, for useSaveArchiveMutation. */
export function useExportMutation() {
  const { archiveFiles } = useServices();
  const apiClient = useApiClient();
  const { unsyncedEntryCount, requestSync } = useSyncStatus();

  const mutation = useTransferMutation(async ({ signal, reportProgress }) => {
    archiveFiles.deleteTemporaryArchives();
    if (unsyncedEntryCount > 0) await requestSync();
    const { byteStream, estimatedByteCount } = await openArchiveDownload(apiClient, { signal });
    if (estimatedByteCount > archiveFiles.getAvailableByteCount()) {
      throw new InsufficientStorageError(`No space for estimatedByteCount=${estimatedByteCount}`);
    }
    const fileName = `hitokoma-${format(new Date(), "yyyyMMdd-HHmmss")}.zip`;
    return archiveFiles.writeArchive(byteStream, fileName, (byteCount) =>
      reportProgress(byteCount / estimatedByteCount)
    );
  });

  function discardExport() {
    mutation.cancelTransfer();
    archiveFiles.deleteTemporaryArchives();
  }

  return { ...mutation, discardExport };
}

/** Deletes the unencrypted file of an unfinished export at launch and when the session ends. */
export function useTemporaryArchiveCleanup() {
  const { archiveFiles } = useServices();
  const { status } = useSession();

  useEffect(() => {
    try {
      archiveFiles.deleteTemporaryArchives();
    } catch (error) {
      console.warn(`The temporary archives were not deleted: ${error.message}`);
    }
  }, [archiveFiles, status]);
}

export function useSaveArchiveMutation() {
  const { archiveFiles } = useServices();
  return useMutation({ mutationFn: (archive) => archiveFiles.saveArchive(archive) });
}

/** mutate takes a picked archive. data is the server's report. */
export function useImportMutation() {
  const { archiveFiles, haptics, queryClient } = useServices();
  const apiClient = useApiClient();
  const { requestSync } = useSyncStatus();

  function uploadArchive({ signal, reportProgress }, archive) {
    const totalByteCount = archive.size;
    const onProgress = (byteCount) => reportProgress(byteCount / Math.max(totalByteCount, 1));
    return importArchive(apiClient, totalByteCount, (request) =>
      archiveFiles.uploadArchive(archive, { ...request, signal, onProgress })
    );
  }

  return useTransferMutation(uploadArchive, {
    onSuccess() {
      haptics.playSuccess();
      requestSync();
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  });
}
