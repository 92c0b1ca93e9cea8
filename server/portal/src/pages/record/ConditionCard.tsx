import { Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { CONDITION_LABELS } from "../../../../src/domain/labelsSteps.ts";
import { CONDITION_CHECK_KEYS, type ConditionChecks } from "../../../../src/domain/session.ts";
import { Card } from "../../components/Card.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";

export function ConditionCard({ conditionChecks }: { conditionChecks: ConditionChecks }): ReactNode {
  const pills = CONDITION_CHECK_KEYS.flatMap((key) => {
    const result = conditionChecks[key];
    const labels = CONDITION_LABELS[key];
    return result ? <StatusPill key={key} status={result} label={`${labels.title}: ${labels[result]}`} /> : [];
  });
  const uncheckedTitles = CONDITION_CHECK_KEYS.filter((key) => !conditionChecks[key]).map(
    (key) => CONDITION_LABELS[key].title,
  );
  return (
    <Card title="Condition">
      <Stack gap="xs">
        {pills.length > 0 && <Group gap="xs">{pills}</Group>}
        {uncheckedTitles.length > 0 && (
          <Text size="xs" c="dimmed">
            Not checked: {uncheckedTitles.join(", ")}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
