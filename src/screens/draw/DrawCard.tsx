import type { TeamSummary } from '@vilacopa/engine/model';
import { Crest } from '@/components/football/Crest';
import { Caption, Card, Column, Row, Text } from '@/components/kit';
import { FadeIn } from '@/motion/FadeIn';

interface DrawSlot {
  /** Undefined until the slot is revealed. */
  team: TeamSummary | undefined;
  detail?: string;
}

export function DrawCard({ title, slots }: { title: string; slots: DrawSlot[] }) {
  return (
    <Card testID="draw-card">
      <Text variant="overline" color="warning">
        {title}
      </Text>
      {slots.map(({ team, detail }, index) =>
        team ? (
          <FadeIn key={team.id}>
            <Row>
              <Crest team={team} size={36} />
              <Column gap="none" grow>
                <Text variant="heading">{team.name}</Text>
                {detail ? <Caption>{detail}</Caption> : null}
              </Column>
            </Row>
          </FadeIn>
        ) : (
          <Crest key={index} team={undefined} size={36} />
        ),
      )}
    </Card>
  );
}
