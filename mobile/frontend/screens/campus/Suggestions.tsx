import { campusesForEmail, domainOf, type College, type Me } from '@quadhop/contract';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionTitle, Strip } from '@/components/ui';
import { largestFirst } from '@/services/collegeSearch';
import { CollegeList } from './CollegeList';
import type { Picking } from './CollegeRow';

function sectionsFor(me: Me | null, colleges: readonly College[]) {
  const matching = me ? campusesForEmail(me.email, colleges) : [];
  function sectionOf(college: College) {
    if (college.id === me?.campus?.id) return 'yours';
    if (matching.includes(college)) return 'matching';
    if (me?.waitlistCampusIds.includes(college.id)) return 'waiting';
    return college.active && matching.length === 0 ? 'open' : null;
  }
  const offered = colleges.filter(sectionOf);
  return (['yours', 'matching', 'waiting', 'open'] as const)
    .map((name) => ({ name, rows: largestFirst(offered.filter((college) => sectionOf(college) === name)) }))
    .filter(({ rows }) => rows.length > 0);
}

/** What is offered before anything is typed. */
export function Suggestions({ colleges, ...picking }: Picking & { colleges: readonly College[] }) {
  const { t } = useTranslation('campus');
  const { me } = picking;
  const sections = useMemo(() => sectionsFor(me, colleges), [me, colleges]);

  return (
    <>
      {me && !me.campus && sections[0]?.name !== 'matching' && (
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
