import { useCallback, useState } from 'react';
import PackCard from '../components/campaign/PackCard.js';
import Page from '../components/Page.js';
import Section from '../components/Section.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { PACKS, TIERS } from '../games/campaign/packs.js';

const CampaignScreen = () => {
  const { t } = useLocale();
  const [expanded, setExpanded] = useState(null);
  const toggle = useCallback((pack) => setExpanded((open) => (open === pack ? null : pack)), []);

  return (
    <Page header={<TitleBar title={t('modes.campaign')} />}>
      {TIERS.map((tier) => (
        <Section key={tier} title={t(`campaign.tiers.${tier}`)}>
          {PACKS.filter((pack) => pack.tier === tier).map((pack) => (
            <PackCard
              key={pack.index}
              pack={pack}
              isExpanded={pack.index === expanded}
              onToggle={toggle}
            />
          ))}
        </Section>
      ))}
    </Page>
  );
};

export default CampaignScreen;
