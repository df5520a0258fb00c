import { useRef, useState } from 'react';
import { View } from 'react-native';
import PackCard from '../components/campaign/PackCard.js';
import Page from '../components/Page.js';
import Section from '../components/Section.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { currentPack } from '../games/campaign/levels.js';
import { PACKS, TIERS } from '../games/campaign/packs.js';

// Enough to show a tier's heading, or that there are packs above.
const ROOM_ABOVE = 48;

/** One pack is always open and scrolled to: the player's own, until they tap another. */
const CampaignScreen = () => {
  const { t } = useLocale();
  const levels = useSaved('levels');
  const [tappedPack, setTappedPack] = useState(null);
  const openPack = tappedPack ?? currentPack(levels);

  const scrollRef = useRef(null);
  // The top of each tier in the page, and of each pack in its tier.
  const tops = useRef(new Map());
  const keepOpenPackInView = (laidOut, { nativeEvent }) => {
    tops.current.set(laidOut, nativeEvent.layout.y);
    if (laidOut !== openPack && laidOut !== openPack.tier) return;
    const y = (tops.current.get(openPack.tier) ?? 0) + (tops.current.get(openPack) ?? 0);
    scrollRef.current.scrollTo({ y: Math.max(0, y - ROOM_ABOVE), animated: false });
  };

  return (
    <Page scrollRef={scrollRef} header={<TitleBar title={t('modes.campaign')} />}>
      {TIERS.map((tier) => (
        <View key={tier} onLayout={(event) => keepOpenPackInView(tier, event)}>
          <Section title={t(`campaign.tiers.${tier}`)}>
            {PACKS.filter((pack) => pack.tier === tier).map((pack) => (
              <View key={pack.index} onLayout={(event) => keepOpenPackInView(pack, event)}>
                <PackCard pack={pack} isOpen={pack === openPack} onOpen={setTappedPack} />
              </View>
            ))}
          </Section>
        </View>
      ))}
    </Page>
  );
};

export default CampaignScreen;
