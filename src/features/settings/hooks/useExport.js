import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/shared/components';
import { getDeviceDate } from '@/shared/utils/device';
import { useSession } from '@/storage/SessionContext';
import { createExport } from '../services/createExport';

/** Runs the export while the calling screen is mounted. A single file is shared when it is ready. */
export function useExport() {
  const { t } = useTranslation();
  const session = useSession();
  const services = useServices();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);
  const {
    status,
    data: fileNames,
    mutate,
    reset,
  } = useMutation({
    mutationFn: (signal) =>
      createExport({ session, services, today: getDeviceDate(), signal, onProgress: setProgress }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareFile(fileName) {
    services.exportFiles
      .shareFile(fileName)
      .catch(() => showToast(t('settings.export.shareFailed')));
  }

  function startExport() {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    mutate(abortControllerRef.current.signal, {
      onSuccess: (names) => names.length === 1 && shareFile(names[0]),
    });
  }

  function cancelExport() {
    abortControllerRef.current.abort();
    reset();
  }

  return { status, progress, fileNames, startExport, cancelExport, shareFile };
}
