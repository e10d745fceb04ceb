import { MAX_GROUP_RULES, MAX_MIN_DIFFERENCE, describeGroupRule } from '@elevenfold/core';
import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FilterBar } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Txt } from '../../components/Txt';
import { EngineHint } from './EngineHint';
import { GroupRuleSheet } from './GroupRuleSheet';
import type { StepProps } from './steps';

const DIFFERENCES = Array.from({ length: MAX_MIN_DIFFERENCE + 1 }, (_, value) => ({
  value,
  label: value > 0 ? `${value}` : 'Off',
}));
const DIFFERENCE_LABEL = 'Each team differs by at least this many players';

export function MoreRules(props: StepProps) {
  const {
    data: { squad },
    plan,
    change,
  } = props;
  const { groupRules, minDifference } = plan;
  const [unfolded, setUnfolded] = useState<boolean | null>(null);
  const [editing, setEditing] = useState<number | null>(null);
  const open = unfolded ?? groupRules.length + minDifference > 0;

  return (
    <Card>
      <MenuRow
        icon="options-outline"
        label="More rules"
        aria-expanded={open}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} colour="outline" />}
        onPress={() => setUnfolded(!open)}
      />
      {open && (
        <>
          {groupRules.map((rule, index) => (
            <Row key={index}>
              <Stack fill>
                <MenuRow
                  label={describeGroupRule(rule, squad)}
                  end={<Icon name="create-outline" colour="outline" />}
                  onPress={() => setEditing(index)}
                />
              </Stack>
              <IconButton
                icon="trash-outline"
                label={`Remove group rule ${index + 1}`}
                colour="bad"
                onPress={() => change({ groupRules: groupRules.filter((other) => other !== rule) })}
              />
            </Row>
          ))}
          {groupRules.length < MAX_GROUP_RULES && (
            <Button
              look="secondary"
              icon="add"
              label="Add a group rule"
              onPress={() => setEditing(groupRules.length)}
            />
          )}
          <Txt kind="label">{DIFFERENCE_LABEL}</Txt>
          <FilterBar
            label={DIFFERENCE_LABEL}
            options={DIFFERENCES}
            value={minDifference}
            onChange={(value) => change({ minDifference: value })}
          />
          {minDifference > 0 && <EngineHint {...props} what="a minimum difference" />}
        </>
      )}
      {editing !== null && (
        <GroupRuleSheet
          {...{ plan, squad }}
          rule={groupRules[editing]}
          onClose={() => setEditing(null)}
          onSave={(rule) => {
            change({ groupRules: [...groupRules.slice(0, editing), rule, ...groupRules.slice(editing + 1)] });
            setEditing(null);
          }}
        />
      )}
    </Card>
  );
}
