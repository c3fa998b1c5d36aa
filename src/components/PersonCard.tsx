import { Avatar } from './Avatar';
import { Card } from './Card';
import { DetailGrid, type Detail } from './DetailGrid';
import { Column, Row } from './Layout';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';

interface PersonCardProps {
  name: string;
  subtitle: string;
  pills: PillProps[];
  details: Detail[];
}

export function PersonCard({ name, subtitle, pills, details }: PersonCardProps) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={64} />
        <Column gap="xs" isFlexible>
          <Column>
            <Text role="heading" variant="subtitle">
              {name}
            </Text>
            <Text variant="detail" color="secondary">
              {subtitle}
            </Text>
          </Column>
          <Row gap="xs" canWrap>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Row>
        </Column>
      </Row>
      <DetailGrid details={details} />
    </Card>
  );
}
