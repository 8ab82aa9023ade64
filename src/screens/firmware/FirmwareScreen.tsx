import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isOlderVersion, isRunning, isTooFlatToUpdate, MIN_UPDATE_BATTERY_PCT } from '../../domain/firmware';
import { useHouse, useHouseState, useLight } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveEnergy } from '../../hooks/useLinks';
import type { ScreenProps } from '../routes';
import { FileCard } from './FileCard';
import { ProgressCard } from './ProgressCard';
import { VersionCard } from './VersionCard';

export function FirmwareScreen({ navigation, route: { params } }: ScreenProps<'FirmwareUpdate'>) {
  const { startUpdate, cancelUpdate, closeUpdate } = useHouse().actions;
  const entry = useLight(params.lightId);
  const job = useHouseState(({ firmwareJob }) => firmwareJob);
  const running = isRunning(job);
  const { attempt } = useLeaveGuard(running);
  const [question, setQuestion] = useState<'downgrade' | 'stop' | null>(null);
  if (question === 'stop' && !running) setQuestion(null);
  useLiveEnergy(params.lightId);
  useEffect(() => closeUpdate, [closeUpdate]);
  if (!entry) return null;
  const { light, energy } = entry;
  const tooFlat = energy !== null && isTooFlatToUpdate(energy);

  const answers = (onYes: () => void) => ({
    onCancel: () => setQuestion(null),
    onConfirm() {
      setQuestion(null);
      onYes();
    },
  });

  function renderQuestion() {
    if (attempt || question === 'stop') {
      return (
        <Dialog
          {...(attempt ?? answers(cancelUpdate))}
          title="Stop the update?"
          message={
            job?.state === 'verifying'
              ? 'The light has the whole file and may finish by itself. Device Info will show its version.'
              : 'The light keeps its current firmware.'
          }
          confirmLabel="Stop"
          cancelLabel="Carry on"
        />
      );
    }
    return (
      question === 'downgrade' && (
        <Dialog
          {...answers(startUpdate)}
          title="Install an older version?"
          message={`${job?.targetVersion} is older than the installed ${light.firmware}.`}
          confirmLabel="Install"
        />
      )
    );
  }

  function renderFooter() {
    if (!job) return null;
    if (running) return <Button kind="outline" label="Cancel update" onPress={() => setQuestion('stop')} />;
    if (job.state === 'done') return <Button label="Done" onPress={navigation.goBack} />;
    const isRetry = job.state === 'failed';
    const asks = !isRetry && isOlderVersion(job.targetVersion, light.firmware);
    return (
      <>
        {tooFlat && (
          <Notice
            icon="battery-dead"
            title={`Charge to ${MIN_UPDATE_BATTERY_PCT} %`}
            message="An update needs that much, so that it cannot stop halfway."
          />
        )}
        <Button
          label={isRetry ? 'Retry' : 'Start'}
          disabled={tooFlat}
          onPress={asks ? () => setQuestion('downgrade') : startUpdate}
        />
      </>
    );
  }

  return (
    <Screen title="Firmware Update" subtitle={light.name} footer={renderFooter()} overlay={renderQuestion()}>
      <VersionCard installed={light.firmware} job={job} />
      <FileCard lightId={light.id} job={job} />
      {job && job.state !== 'idle' && <ProgressCard job={job} entry={entry} />}
      {job && (running || job.state === 'idle') && (
        <Notice
          tone="info"
          icon="information-circle"
          message="Stay near the light. If the update stops, the light keeps its current firmware."
        />
      )}
    </Screen>
  );
}
