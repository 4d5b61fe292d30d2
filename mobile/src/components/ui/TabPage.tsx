import { PageFrame, type PageProps } from './PageFrame';
import { PageTitle } from './PageTitle';

interface Props extends PageProps {
  title: string;
  subtitle?: string;
}

export function TabPage({ title, subtitle, accessory, ...page }: Props) {
  const header = (
    <>
      <PageTitle title={title} subtitle={subtitle} variant="title" />
      {accessory}
    </>
  );
  return <PageFrame header={header} {...page} />;
}
