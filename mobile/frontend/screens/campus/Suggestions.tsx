import { campusesForEmail, domainOf, type College } from '@quadhop/contract';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionTitle, Strip } from '@/components/ui';
import { useOptionalMe } from '@/hooks/useMe';
import { largestFirst } from '@/services/collegeSearch';
import { CollegeList, type Picking } from './CollegeList';

/** What is offered before anything is typed. */
export function Suggestions({ colleges, ...picking }: Picking & { colleges: readonly College[] }) {
  const { t } = useTranslation('campus');
  const me = useOptionalMe();

  const sections = useMemo(() => {
    const matching = me ? campusesForEmail(me.email, colleges) : [];
    const others = colleges.filter((college) => !matching.includes(college));
    const waiting = others.filter(({ id }) => me?.waitlistCampusIds.includes(id));
    const open =
      matching.length > 0 ? [] : others.filter((college) => college.active && !waiting.includes(college));
    return (['matching', 'waiting', 'open'] as const)
      .map((name) => ({ name, rows: largestFirst({ matching, waiting, open }[name]) }))
      .filter(({ rows }) => rows.length > 0);
  }, [colleges, me]);

  return (
    <>
      {me && sections[0]?.name !== 'matching' && (
        <Strip icon="mail" text={t('unknownAddress', { domain: domainOf(me.email) })} />
      )}
      {sections.map(({ name, rows }) => (
        <Fragment key={name}>
          <SectionTitle title={t(`sections.${name}`)} />
          <CollegeList label={t(`sections.${name}`)} colleges={rows} {...picking} />
        </Fragment>
      ))}
      {sections.length === 0 && (
        <EmptyState icon="search" title={t('start.title')} message={t('start.message')} />
      )}
    </>
  );
}
