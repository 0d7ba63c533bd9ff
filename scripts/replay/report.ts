import { NS_PER_S } from '@/constants/time';
import { judge } from '@/timing/session/outcome';
import type { SessionState } from '@/timing/session/session';
import { formatSeconds } from '@/utils/format-time';

const toSeconds = (ns?: number | null) => (ns === undefined || ns === null ? null : ns / NS_PER_S);

/** What Result would show, or else the card for an unconfirmed START. */
export const shownOutcome = ({ outcome, offer }: SessionState) =>
  outcome?.crossing ? outcome : ((offer && judge(offer)) ?? outcome);

export function toReport(session: SessionState) {
  const outcome = shownOutcome(session);
  const cues = session.attempt?.cues ?? [];
  const cue = outcome?.cue ?? cues.at(-1);
  const doubts = outcome?.doubts ?? (cues.length > 1 ? ['several-starts'] : []);
  return {
    wordEndS: toSeconds(cue?.kind === 'word' ? cue.atNs : null),
    startS: toSeconds(outcome?.startNs ?? session.startMonotonicNs),
    finishS: toSeconds(outcome?.crossing?.timestampNs),
    timeMs: outcome?.crossing ? outcome.timeMs : null,
    doubt: doubts.at(0) ?? null,
  };
}

export function formatReport({
  wordEndS,
  startS,
  finishS,
  timeMs,
  doubt,
}: ReturnType<typeof toReport>) {
  const moment = (seconds: number | null) =>
    seconds === null ? 'none' : `${seconds.toFixed(3)} s`;
  return [
    `Word end  ${moment(wordEndS)}`,
    `Start     ${moment(startS)}`,
    `Finish    ${moment(finishS)}`,
    `Time      ${timeMs === null ? 'none' : `${formatSeconds(timeMs)} s`}`,
    `Doubt     ${doubt ?? 'none'}`,
  ].join('\n');
}
