import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { isRunning, kilobytes, type FirmwareJob } from '../../domain/firmware';
import { useHouse, useHouseState } from '../../hooks/useHouse';

export function FileCard({ lightId, job }: Readonly<{ lightId: string; job: FirmwareJob | null }>) {
  const { pickFirmware, pickSampleFirmware } = useHouse().actions;
  const refused = useHouseState(({ refusedFile }) => refusedFile);
  return (
    <Card>
      {job ? (
        <Row
          icon="document-outline"
          title={job.fileName}
          detail={`${kilobytes(job.bytesTotal)} KB · made for this light`}
        />
      ) : refused ? (
        <Row icon="alert-circle-outline" title={refused.fileName} />
      ) : (
        <Text tone="secondary">
          Save the firmware file from the light’s maker to this phone, then choose it here. It is checked
          before anything is sent.
        </Text>
      )}
      <FieldError error={refused?.reason ?? null} />
      {!isRunning(job) && job?.state !== 'done' && (
        <Button
          kind={job ? 'outline' : 'primary'}
          icon="folder-open-outline"
          label="Choose file"
          onPress={() => void pickFirmware(lightId)}
        />
      )}
      {pickSampleFirmware && !job && (
        <Button
          kind="outline"
          icon="sparkles-outline"
          label="Use a sample file"
          onPress={() => void pickSampleFirmware(lightId)}
        />
      )}
    </Card>
  );
}
