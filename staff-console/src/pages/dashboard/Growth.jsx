import { formatNumber } from '@pahiya/core/money';
import { useState } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import Card from '../../components/Card';
import { formatDate, formatShortDate } from '../../format';

const SUBJECTS = { owners: 'Owners', vehicles: 'Vehicles', trips: 'Trips', posts: 'Posts' };
const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--color-quiet)', fontSize: 12 } };
const TOOLTIP = { borderRadius: 'var(--radius-sm)', borderColor: 'var(--color-hairline)' };

const sum = (counts) => counts.reduce((total, count) => total + count, 0);

const barsOf = (days, added, daysPerBar) =>
  days.flatMap((day, index) => (index % daysPerBar ? [] : { day, count: sum(added.slice(index, index + daysPerBar)) }));

/** Four totals, over a chart of the one that is chosen. */
export default function Growth({ days, growth }) {
  const [subject, setSubject] = useState('owners');
  const isWeekly = days.length > 31;

  return (
    <>
      <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
        {Object.entries(SUBJECTS).map(([name, label]) => (
          <button
            key={name}
            aria-pressed={name === subject}
            onClick={() => setSubject(name)}
            className="flex flex-col rounded-md border border-hairline bg-card p-4 text-left hover:bg-tint aria-pressed:border-outline aria-pressed:bg-tint"
          >
            <span className="eyebrow">{label}</span>
            <span className="font-display text-2xl font-bold xl:text-4xl/snug">{formatNumber(growth[name].total)}</span>
            <span className="text-quiet">{formatNumber(sum(growth[name].added))} new</span>
          </button>
        ))}
      </div>
      <Card title={`New ${subject} each ${isWeekly ? 'week' : 'day'}`}>
        <BarChart
          responsive
          width="100%"
          height={220}
          title={`New ${subject}`}
          data={barsOf(days, growth[subject].added, isWeekly ? 7 : 1)}
        >
          <CartesianGrid vertical={false} stroke="var(--color-hairline)" />
          <XAxis {...AXIS} dataKey="day" tickFormatter={formatShortDate} minTickGap={32} />
          <YAxis {...AXIS} width="auto" allowDecimals={false} tickFormatter={(count) => formatNumber(count)} />
          <Tooltip
            cursor={{ fill: 'var(--color-page)', stroke: 'none' }}
            separator=": "
            contentStyle={TOOLTIP}
            itemStyle={{ color: 'var(--color-link)' }}
            formatter={(count) => formatNumber(count)}
            labelFormatter={(day) => `${isWeekly ? 'Week from ' : ''}${formatDate(day)}`}
          />
          <Bar
            dataKey="count"
            name={SUBJECTS[subject]}
            fill="var(--color-action)"
            radius={[4, 4, 0, 0]}
            maxBarSize={40}
            isAnimationActive={false}
          />
        </BarChart>
      </Card>
    </>
  );
}
