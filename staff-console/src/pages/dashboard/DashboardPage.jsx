import { keepPreviousData } from '@tanstack/react-query';
import { useRead } from '../../api/queries';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import { formatDate } from '../../format';
import useParam from '../../hooks/useParam';
import Growth from './Growth';
import PaidCallsCard from './PaidCallsCard';
import PricesCard from './PricesCard';
import ReportsCard from './ReportsCard';
import SetupCard from './SetupCard';

const PERIODS = { 30: 'Last 30 days', 91: 'Last 3 months', 364: 'Last year' };

/** With fewer owners than this, what is left to set up matters more than the counts. */
const NEW_SERVER_OWNERS = 100;

const leadsWithSetup = ({ notSetUp, growth }) => notSetUp.length > 0 && growth.owners.total < NEW_SERVER_OWNERS;

export default function DashboardPage() {
  const [chosen, setDays] = useParam('days');
  const days = Object.hasOwn(PERIODS, chosen) ? chosen : '30';
  const query = useRead('/staff/dashboard', { days }, { placeholderData: keepPreviousData });

  return (
    <Page
      title="Dashboard"
      subtitle="Counts only. Owners' trips, spending and private photos stay theirs."
      actions={<Field label="Period" options={PERIODS} value={days} onChange={setDays} />}
    >
      <QueryState query={query}>
        {(figures) => (
          <>
            {figures.restoreListLostAt && (
              <Notice>
                <strong>The list of deletions was missing on {formatDate(figures.restoreListLostAt)}.</strong> If a
                backup was restored, accounts that were deleted, suspended or signed out after it are back. Stop the
                servers, copy <code>restore-list/</code> from the old media store over the new one, and start them.
              </Notice>
            )}
            {leadsWithSetup(figures) && <SetupCard notSetUp={figures.notSetUp} />}
            <Growth days={figures.days} growth={figures.growth} />
            <div className="grid gap-4 sm:grid-cols-2">
              <ReportsCard {...figures.reports} />
              <PricesCard {...figures.prices} />
              {figures.paidCalls.map((calls) => (
                <PaidCallsCard key={calls.service} {...calls} />
              ))}
            </div>
            {!leadsWithSetup(figures) && <SetupCard notSetUp={figures.notSetUp} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
