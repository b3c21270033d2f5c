import {useMutation} from '@tanstack/react-query';
import {useDeferredValue, useRef, useState, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import {useServices} from 'context/services';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';

export const REPORT_TABS = [
  'boxScore',
  'rotations',
  'ratings',
  'charts',
  'opponent',
] as const;
export type ReportTab = (typeof REPORT_TABS)[number];

interface ReportTabsViewModel {
  selectedTab: ReportTab;
  /** Follows `selectedTab`, so that the tab bar responds before the content has rendered. */
  renderedTab: ReportTab;
  scrollViewRef: RefObject<ScrollView | null>;
  pictureRef: RefObject<View | null>;
  isSharing: boolean;
  shareFailure: string | null;
  onSelectTab: (tab: ReportTab) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onSharePicture: () => void;
}

export function useReportTabsViewModel(): ReportTabsViewModel {
  const {viewCapture, fileSender} = useServices();
  const [selectedTab, setSelectedTab] = useState<ReportTab>('boxScore');
  const renderedTab = useDeferredValue(selectedTab);
  const scrollViewRef = useRef<ScrollView>(null);
  const pictureRef = useRef<View>(null);
  const headerHeight = useRef(0);
  const scrollOffset = useRef(0);
  const shareMutation = useMutation({
    mutationFn: async (view: View) => {
      const fileName = translate('reports.picture.fileName', {
        tab: translate(`reports.tabs.${renderedTab}`),
      });
      await fileSender.shareFile(await viewCapture.captureView(view, fileName));
    },
  });
  return {
    selectedTab,
    renderedTab,
    scrollViewRef,
    pictureRef,
    isSharing: shareMutation.isPending,
    shareFailure: shareMutation.isError
      ? translate('reports.picture.failed', {
          reason: getErrorMessage(shareMutation.error),
        })
      : null,
    onSelectTab: tab => {
      setSelectedTab(tab);
      shareMutation.reset();
      // Under the pinned tab bar, the new tab starts at its top.
      if (scrollOffset.current > headerHeight.current) {
        scrollViewRef.current?.scrollTo({
          y: headerHeight.current,
          animated: false,
        });
      }
    },
    onHeaderLayout: ({nativeEvent}) => {
      headerHeight.current = nativeEvent.layout.height;
    },
    onScroll: ({nativeEvent}) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    onSharePicture: () => {
      if (pictureRef.current) {
        shareMutation.mutate(pictureRef.current);
      }
    },
  };
}
