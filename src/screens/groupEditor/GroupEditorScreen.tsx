import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { LightRow } from '../../components/LightRow';
import { NameField } from '../../components/NameField';
import { Screen, useScroller } from '../../components/Screen';
import { Text } from '../../components/Text';
import { refuseJoining, type GroupDraft } from '../../domain/groups';
import { useGroup, useHouse, useHouseState } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Refusal } from '../../store/House';
import type { ScreenProps } from '../routes';

const NEW_GROUP: GroupDraft = { id: null, name: '', lightIds: [] };

export function GroupEditorScreen({ navigation, route: { params } }: ScreenProps<'GroupEditor'>) {
  const { actions } = useHouse();
  const group = useGroup(params.groupId);
  const groups = useHouseState((state) => state.groups);
  const entries = useHouseState(({ lights }) => Object.values(lights));
  const scroller = useScroller();
  const original = group ?? NEW_GROUP;
  const [draft, setDraft] = useState<GroupDraft>(original);
  const [errors, setErrors] = useState<{ name: Refusal; members: Refusal }>({ name: null, members: null });
  const [deleting, setDeleting] = useState(false);
  const { attempt, leave } = useLeaveGuard(
    draft.name !== original.name || draft.lightIds.join() !== original.lightIds.join(),
  );

  function rename(name: string) {
    setDraft({ ...draft, name });
    setErrors({ ...errors, name: null });
  }

  function toggle(lightId: string) {
    const others = draft.lightIds.filter((id) => id !== lightId);
    setDraft({ ...draft, lightIds: draft.lightIds.includes(lightId) ? others : [...others, lightId] });
    setErrors({ ...errors, members: null });
  }

  function save() {
    const result = actions.saveGroup(draft);
    if (result.saved) return leave(navigation.goBack);
    setErrors(result);
    scroller.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={draft.id ? 'Edit group' : 'New group'}
      scroller={scroller}
      footer={<Button label="Save" onPress={save} />}
      overlay={
        attempt ? (
          <Dialog
            {...attempt}
            title="Discard changes?"
            message="What you entered has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
          />
        ) : (
          deleting &&
          group && (
            <Dialog
              title={`Delete ${group.name}?`}
              message="Its lights stay as they are, each with its own card."
              confirmLabel="Delete"
              onConfirm={() => {
                leave(navigation.popToTop);
                actions.deleteGroup(group.id);
              }}
              onCancel={() => setDeleting(false)}
            />
          )
        )
      }
    >
      <Card>
        <NameField value={draft.name} error={errors.name} onChange={rename} />
      </Card>
      <Card
        title="Lights"
        aside={
          <Text type="caption" tone="secondary">
            {draft.lightIds.length} chosen
          </Text>
        }
      >
        <FieldError error={errors.members} />
        {entries.map((entry) => {
          const chosen = draft.lightIds.includes(entry.light.id);
          const refusal = refuseJoining(entry.light, draft, groups);
          return (
            <LightRow
              key={entry.light.id}
              entry={entry}
              role="checkbox"
              aria-checked={chosen}
              {...(refusal !== null && { disabled: true, detail: refusal })}
              trailing={
                <Icon
                  name={refusal ? 'remove-circle-outline' : chosen ? 'checkbox' : 'square-outline'}
                  size={26}
                  tone={chosen ? 'link' : 'secondary'}
                />
              }
              onPress={() => toggle(entry.light.id)}
            />
          );
        })}
      </Card>
      {group && (
        <Button kind="caution" icon="trash-outline" label="Delete group" onPress={() => setDeleting(true)} />
      )}
    </Screen>
  );
}
