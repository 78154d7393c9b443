import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, Divider, ListCard } from '../../../components/Card';
import { ExpandingRows } from '../../../components/forms/ExpandingRows';
import { ListRow } from '../../../components/ListRow';
import { PeriodStepper } from '../../../components/PeriodStepper';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { Figure, Stat, StatRow } from '../../../components/Stat';
import { useProfile } from '../../../state/account/profile';
import { useShareStatementMutation, useStatementQuery } from '../../../state/syndicates/statements';
import { formatCompactGbp, formatGbp } from '../../../utils/format/money';
import { joinDetails } from '../../../utils/format/text';
import { appendFuelCredit, describeHours, getPersonName } from '../../../utils/syndicates/labels';
import { formatMeterHours } from '../../../utils/syndicates/meter';
import type { Statement, StatementAccount, Syndicate } from '../../../utils/syndicates/types';
import { addMonths, formatDate, getMonthKey } from '../../../utils/time/plainDates';
import { showShareFailure } from '../../logbookExport/shareFailure';
import { LogRow } from '../flights/LogRow';

function Totals({ totals, isAdmin }: Pick<Statement, 'totals'> & { isAdmin: boolean }): ReactNode {
  const { t } = useTranslation();
  const dueGbp = Number(totals.dueGbp);
  const balanceName = dueGbp < 0 ? 'credit' : 'due';
  return (
    <>
      <Stat
        size="title"
        label={t(`syndicates.costs.${isAdmin ? 'group' : 'own'}.${balanceName}`)}
        value={formatGbp(Math.abs(dueGbp))}
      />
      <Divider />
      <StatRow>
        <Stat label={t('syndicates.flight.hours')} value={formatMeterHours(totals.meterHours)} />
        <Stat label={t('syndicates.costs.charges')} value={formatGbp(totals.chargesGbp)} />
        <Stat label={t('syndicates.costs.fuelCredit')} value={formatGbp(totals.fuelCreditGbp)} />
      </StatRow>
    </>
  );
}

interface AccountsProps {
  syndicate: Syndicate;
  month: string;
  accounts: StatementAccount[];
}

function Accounts({ syndicate, month, accounts }: AccountsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useProfile()?.id;
  const sharing = useShareStatementMutation(syndicate, month);
  const isAdmin = syndicate.role === 'admin';

  function renderCharges({ pilot, charges }: StatementAccount): ReactNode[] {
    return charges.map((charge) => (
      <LogRow
        key={charge.id}
        flight={charge}
        pilotName={getPersonName(pilot, userId)}
        costGbp={charge.costGbp}
        onPress={() =>
          navigation.navigate('SyndicateFlight', { syndicateId: syndicate.id, flightId: charge.id })
        }
      />
    ));
  }

  function renderAccount(account: StatementAccount): ReactNode {
    const { meterHours, chargesGbp, fuelCreditGbp, dueGbp } = account.totals;
    return (
      <ExpandingRows
        key={account.pilot?.id ?? 'deleted'}
        title={getPersonName(account.pilot, userId)}
        caption={joinDetails(
          describeHours(meterHours),
          appendFuelCredit(formatCompactGbp(chargesGbp), fuelCreditGbp),
        )}
        trailing={<Figure value={formatGbp(dueGbp)} />}
        hasError={false}
      >
        {renderCharges(account)}
        <ListRow
          title={t('syndicates.costs.shareMember')}
          onPress={() => sharing.mutate([account], { onError: showShareFailure })}
        />
      </ExpandingRows>
    );
  }

  return (
    <>
      <Section title={t(isAdmin ? 'syndicates.members.title' : 'syndicates.views.flights')}>
        <ListCard>{accounts.map(isAdmin ? renderAccount : renderCharges)}</ListCard>
      </Section>
      <Button
        variant="surface"
        icon="export-variant"
        label={t('syndicates.costs.share')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(accounts, { onError: showShareFailure })}
      />
    </>
  );
}

export function StatementView({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthKey(addMonths(syndicate.month, -monthOffset));
  const query = useStatementQuery(syndicate.id, month);
  return (
    <>
      <Card>
        <PeriodStepper
          label={formatDate(month, 'monthYear')}
          offset={monthOffset}
          hasEarlierPeriod
          onChange={setMonthOffset}
        />
        {query.data && <Totals totals={query.data.totals} isAdmin={syndicate.role === 'admin'} />}
      </Card>
      <QueryContent query={query}>
        {({ accounts }) =>
          accounts.length > 0 ? (
            <Accounts syndicate={syndicate} month={month} accounts={accounts} />
          ) : (
            <Banner
              icon="airplane-off"
              message={t('syndicates.costs.empty', { month: formatDate(month, 'month') })}
            />
          )
        }
      </QueryContent>
    </>
  );
}
