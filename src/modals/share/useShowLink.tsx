import {View} from 'react-native';

import {LinkCard} from '@/components/LinkCard';

import {SheetHeading} from '../SheetHeading';
import {useShowSheet} from '../useShowSheet';

interface LinkSheet {
  title: string;
  /** Says what a recipient of the link will see. */
  message: string;
  url: string;
  text: string;
}

/** Returns a function that shows a link in a sheet, to scan, copy or send. */
export function useShowLink(): (sheet: LinkSheet) => void {
  const showSheet = useShowSheet();
  return ({title, message, url, text}) => {
    void showSheet(title, () => (
      <>
        <SheetHeading title={title} message={message} />
        <View className="px-gutter pt-1">
          <LinkCard url={url} text={text} />
        </View>
      </>
    ));
  };
}
