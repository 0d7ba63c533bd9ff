import { Card } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';
import { formatSeconds } from '@/utils/format-time';

type StatCardProps = { label: string; timeMs: number; detail: string };

export function StatCard({ label, timeMs, detail }: StatCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${formatSeconds(timeMs)}, ${detail}`}
      className="grow"
    >
      <Typography tone="soft">{label}</Typography>
      <Typography variant="title" style={{ fontVariant: ['tabular-nums'] }}>
        {formatSeconds(timeMs)}
      </Typography>
      <Typography tone="soft">{detail}</Typography>
    </Card>
  );
}
