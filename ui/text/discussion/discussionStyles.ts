import type { TextProduct } from '@/state/text/endpoints';

export const DISCUSSION_STYLES = {
  severe: { name: 'Severe or winter weather', code: 'MD', color: '#8FA8FF' },
  rainfall: { name: 'Heavy rain', code: 'MPD', color: '#5FD9C4' },
};

export const getDiscussionStyle = ({ id }: TextProduct) =>
  DISCUSSION_STYLES[id.includes('-FFGMPD-') ? 'rainfall' : 'severe'];

/** "MD 655" */
export const formatDiscussionLabel = (product: TextProduct): string =>
  `${getDiscussionStyle(product).code} ${/\d+$/.exec(product.title)?.[0] ?? ''}`.trim();
