import { ACCENTS, FONT_SCALE, type Preferences } from '@elevenfold/core';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { FilterBar, optionsOf } from '../components/Choices';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { SeatBadge } from '../components/Monogram';
import { Page } from '../components/Page';
import { Screen } from '../components/Screen';
import { ShareBar } from '../components/ShareBar';
import { StepperRow } from '../components/Stepper';
import { Touch } from '../components/Touch';
import { Txt } from '../components/Txt';
import { useSession } from '../context/SessionContext';
import { usePreferences } from '../context/ThemeContext';
import { ACCENT_COLOURS } from '../theme/colours';
import { TARGET } from '../theme/metrics';

const THEMES = optionsOf<Preferences['theme']>({ light: 'Light', dark: 'Dark', system: 'System' });
const FONTS = optionsOf<Preferences['fontFamily']>({ system: 'Standard', serif: 'Serif', rounded: 'Rounded' });

const asPercent = (scale: number) => Math.round(scale * 100);

export function AppearanceScreen() {
  const { account } = useSession().workspace;
  const preferences = usePreferences();
  const change = (choice: Partial<Preferences>) => account.savePreferences({ ...preferences, ...choice });
  return (
    <Screen title="Theme and font">
      <Page>
        <Txt kind="heading" role="heading">
          Theme
        </Txt>
        <FilterBar label="Theme" options={THEMES} value={preferences.theme} onChange={(theme) => change({ theme })} />
        <Txt kind="heading" role="heading">
          Accent colour
        </Txt>
        <Row role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
          {ACCENTS.map((accent) => (
            <Touch
              key={accent}
              role="radio"
              aria-label={accent}
              aria-checked={accent === preferences.accent}
              onPress={() => change({ accent })}
              style={[styles.swatch, { backgroundColor: ACCENT_COLOURS[accent].fill }]}
            >
              {accent === preferences.accent && <Icon name="checkmark" colour="onAccent" size={26} />}
            </Touch>
          ))}
        </Row>
        <Txt kind="heading" role="heading">
          Font
        </Txt>
        <FilterBar
          label="Font"
          options={FONTS}
          value={preferences.fontFamily}
          onChange={(fontFamily) => change({ fontFamily })}
        />
        <StepperRow
          label="Text size (%)"
          min={asPercent(FONT_SCALE.min)}
          max={asPercent(FONT_SCALE.max)}
          step={10}
          value={asPercent(preferences.fontScale)}
          onChange={(size) => change({ fontScale: size / 100 })}
        />
        <Card pinned title="Preview">
          <Row>
            <SeatBadge captain />
            <Txt kind="label" fill>
              Your captain scores double
            </Txt>
          </Row>
          <ShareBar
            label="Teams entered"
            figure="12 of 20"
            share={60}
            detail="Every screen follows these choices, on all your devices."
          />
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatches: { justifyContent: 'space-between' },
  swatch: { alignItems: 'center', borderRadius: TARGET / 2 },
});
