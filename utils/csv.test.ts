import fc from 'fast-check';
import Papa from 'papaparse';

import { makeRun } from '@/services/storage/testing/runs';

import { csvFileName, sprintsToCsv } from './csv';

const readBack = (runs) => Papa.parse(sprintsToCsv(runs), { header: true, newline: '\r\n' }).data;
const local = (...parts) => new Date(...parts).toISOString();

test('the file is marked as UTF-8 and lists the runs oldest first, in local time', () => {
  const runs = [
    makeRun({ startedAt: local(2026, 4, 2, 0, 5), athlete: 'Zoë', finishMethod: 'manual' }),
    makeRun({
      startedAt: local(2026, 4, 1, 23, 59, 7),
      timeMs: 12_405,
      isPbAtSave: true,
      note: 'Wet, "slow"',
    }),
  ];
  expect(sprintsToCsv(runs).split('\r\n')).toEqual([
    '\uFEFFdate,distance_m,time_s,athlete,finish_method,pb,note',
    '2026-05-01 23:59:07,100,12.41,Me,auto,true,"Wet, ""slow"""',
    '2026-05-02 00:05:00,100,12.40,Zoë,manual,false,',
  ]);
});

test.each(['=1+1', '+1.2 wind', '-0.4', '@sam', '=SUM(A1)\nsecond line'])(
  '%j stays text',
  (text) => {
    expect(readBack([makeRun({ athlete: text, note: text })])).toMatchObject([
      { athlete: `'${text}`, note: `'${text}` },
    ]);
  },
);

test('commas, quotes, line breaks and emoji come back as they went in', () => {
  const unit = fc.constantFrom(',', ';', '"', '\n', '\r\n', ' ', '=', 'é', '🏃');
  fc.assert(
    fc.property(fc.string({ unit }), (tail) => {
      const text = `a${tail}`;
      expect(readBack([makeRun({ athlete: text, note: text }), makeRun()])).toMatchObject([
        { athlete: text, note: text },
        { athlete: 'Me', note: '' },
      ]);
    }),
    { seed: 1 },
  );
});

test('the file is named for the local day', () => {
  expect(csvFileName(new Date(2027, 0, 6, 23, 59))).toBe('sprints-2027-01-06.csv');
});
