import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { PageFrame, type PageProps } from './PageFrame';
import { PageTitle } from './PageTitle';
import { useBottomInset } from './useBottomInset';

interface Props extends PageProps {
  /** Without one, the content has the page's first-level heading. */
  title?: string;
  subtitle?: string;
  /** Where the back button leads when there is no history. False hides the button. */
  back?: Href | false;
  /** Replaces what the back button does. */
  onBack?: () => void;
}

/** Any screen outside the tabs. */
export function StackPage({ title, subtitle, accessory, back = '/', onBack, ...page }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const header = Boolean(back || title || accessory) && (
    <>
      {back !== false && (
        <IconButton icon="chevron-back" label={t('back')} tone="ink" onPress={onBack ?? (() => goBack(back))} />
      )}
      <PageTitle title={title} subtitle={subtitle} variant={back ? 'section' : 'title'} />
      {accessory}
    </>
  );
  return <PageFrame header={header} bottomInset={bottomInset} {...page} />;
}
