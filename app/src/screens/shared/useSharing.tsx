import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { Action } from '../../components/actions';
import { ProgressBar } from '../../components/ProgressBar';
import { showErrorToast } from '../../components/toast';
import { formatCount } from '../../core/format/numbers';
import { useOpenCompany } from '../../features/companies/useCompany';
import { reportFailure } from '../../features/runtime/failureHandling';
import { useRuntime } from '../../features/runtime/useRuntime';
import type { ReportReader } from '../../features/sharing/Report';
import {
  MAX_PDF_ROW_COUNT,
  shareAsPdf,
  shareAsText,
  TooManyRowsError,
} from '../../features/sharing/shareActions';

/** Returns the permitted share actions, and a progress dialog for the screen to render. */
export function useSharing(readReport: ReportReader) {
  const runtime = useRuntime();
  const company = useOpenCompany();
  const [task, setTask] = useState<{ controller: AbortController; isPdf: boolean } | null>(null);
  const [percent, setPercent] = useState(0);
  // Cancelling, signing out and losing the permission all end the task through this cleanup.
  useEffect(() => () => task?.controller.abort(), [task]);

  async function runShare(share: typeof shareAsText) {
    if (task) return;
    const controller = new AbortController();
    setPercent(0);
    setTask({ controller, isPdf: share === shareAsPdf });
    try {
      await share(runtime, {
        companyId: company.id,
        readReport,
        signal: controller.signal,
        onProgress: setPercent,
      });
    } catch (error) {
      if (error instanceof TooManyRowsError) {
        showErrorToast(
          `This view has ${formatCount(error.rowCount, company)} rows and a PDF holds up to ` +
            `${formatCount(MAX_PDF_ROW_COUNT, company)}. Narrow the view and share again.`,
        );
      } else if (!controller.signal.aborted) {
        reportFailure(runtime, error, 'sharing');
        showErrorToast('This could not be shared. Try again.');
      }
    }
    setTask((current) => (current?.controller === controller ? null : current));
  }

  const actions: Action[] = [
    { icon: 'share-social-outline', label: 'Share view', onPress: () => runShare(shareAsText) },
  ];
  if (company.modules.includes('sharePdf')) {
    actions.push({
      icon: 'document-text-outline',
      label: 'Share PDF',
      onPress: () => runShare(shareAsPdf),
    });
  }

  const cancelTask = () => setTask(null);
  const progressDialog = task?.isPdf && percent < 100 && (
    <Dialog
      icon="document-text-outline"
      tone="action"
      title="Preparing the PDF"
      message="The share sheet opens when it is ready."
      onDismiss={cancelTask}
    >
      <ProgressBar label="PDF progress" percent={percent} />
      <Button label="Cancel" variant="secondary" onPress={cancelTask} />
    </Dialog>
  );
  return { actions, progressDialog };
}
