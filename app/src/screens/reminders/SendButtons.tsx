import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Column } from '../../components/layout';
import { showErrorToast } from '../../components/toast';
import { MESSAGING_UNAVAILABLE_MESSAGE } from '../../features/contacts/contactTargets';
import type { Reminder } from '../../features/reminders/reminder';
import { reportFailure } from '../../features/runtime/failureHandling';
import { useRuntime, useToday } from '../../features/runtime/useRuntime';
import { useSetting } from '../../features/settings/useSetting';
import { buildFileName } from '../../features/sharing/fileName';
import { ReportImage } from './ReportImage';

type Channel = 'sms' | 'mms' | 'shareSheet';

/** `text` is null until there is a template. */
export function SendButtons({ reminder, text }: { reminder: Reminder; text: string | null }) {
  const runtime = useRuntime();
  const { messageComposer, shareSheet, viewCapture } = runtime.services;
  const today = useToday();
  const hasWatermark = useSetting('watermarkOn');
  const imageRef = useRef<View>(null);
  const [isSending, setIsSending] = useState(false);
  const phoneNumber = reminder.recipient.value;
  const isDisabled = !phoneNumber || text === null || isSending;

  function captureImage(): Promise<string> {
    if (!imageRef.current) throw new Error('ReportImage is not mounted.');
    return viewCapture.captureToFile(
      imageRef.current,
      buildFileName(reminder.imageReport, today, 'png'),
    );
  }

  async function sendReminder(channel: Channel) {
    if (isDisabled) return;
    setIsSending(true);
    try {
      if (channel === 'shareSheet') {
        await shareSheet.shareText(text, 'Payment reminder');
      } else {
        const imageUri = channel === 'mms' ? await captureImage() : undefined;
        await messageComposer
          .openComposer({ phoneNumber, text, imageUri })
          .catch(() => showErrorToast(MESSAGING_UNAVAILABLE_MESSAGE));
      }
    } catch (error) {
      reportFailure(runtime, error, 'sharing');
      showErrorToast('The reminder could not be prepared. Try again, or send it as an SMS.');
    }
    setIsSending(false);
  }

  return (
    <>
      <ReportImage ref={imageRef} report={reminder.imageReport} hasWatermark={hasWatermark} />
      <Column gap={10} style={styles.buttons}>
        <ButtonRow>
          <Button
            label="Send MMS"
            variant="secondary"
            icon="image-outline"
            isDisabled={isDisabled}
            onPress={() => sendReminder('mms')}
          />
          <Button
            label="Other app"
            variant="secondary"
            icon="share-social-outline"
            isDisabled={isDisabled}
            onPress={() => sendReminder('shareSheet')}
          />
        </ButtonRow>
        <Button
          label="Send SMS"
          icon="chatbubble-outline"
          isDisabled={isDisabled}
          onPress={() => sendReminder('sms')}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: 'auto' } });
