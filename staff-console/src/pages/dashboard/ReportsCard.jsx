import Card from '../../components/Card';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';
import { countOf, formatAge } from '../../format';
import { waitTone } from '../reports/reportWords';

export default function ReportsCard({ open, oldestAt }) {
  return (
    <Card
      title={open ? countOf(open, 'open report') : 'No open reports'}
      actions={<TextLink to="/reports">Review</TextLink>}
    >
      <Notice tone={open ? waitTone(oldestAt) : 'good'}>
        {open ? `The oldest has waited ${formatAge(oldestAt)}.` : 'Nothing is waiting for you.'}
      </Notice>
    </Card>
  );
}
