import { useState } from 'react';
import { MonthDays } from '../../components/history/MonthDays.jsx';
import { Months } from '../../components/history/Months.jsx';
import { RecentDays } from '../../components/history/RecentDays.jsx';
import { Choice } from '../../components/ui/Choice.jsx';

const SCALES = { days: 'Days', months: 'Months' };

export function HistoryScreen() {
  const [{ scale, month }, setView] = useState({ scale: 'days' });
  const show = (chosen) => setView({ scale: chosen });
  const choice = <Choice label="Scale" options={SCALES} value={scale} onChange={show} />;

  if (scale === 'days') return <RecentDays>{choice}</RecentDays>;
  if (!month) return <Months onOpen={(start) => setView({ scale, month: start })}>{choice}</Months>;
  return (
    <MonthDays start={month} onClose={() => show('months')}>
      {choice}
    </MonthDays>
  );
}
