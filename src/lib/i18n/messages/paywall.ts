export const paywall = {
  title: { en: 'Keep looking', zh: '继续看下去' },
  message: {
    en: 'Membership opens all {{courseCount}} courses.\nWhat you make is yours either way.',
    zh: '会员可以学习全部 {{courseCount}} 门课程。\n无论是否订阅，笔记和作品都归你所有。',
  },
  memberTitle: { en: 'You’re a member', zh: '你已是会员' },
  memberMessage: {
    en: 'Every course is open to you.\nA course you buy never expires.',
    zh: '全部课程都已为你开放。\n单独买下的课程，会员到期后仍然归你。',
  },
  ownedTitle: { en: 'This course is yours', zh: '这门课归你了' },
  ownedMessage: { en: 'You keep it, and every later version of it.', zh: '永久保留，今后的新版本也包含在内。' },
  yearly: { en: 'Yearly', zh: '年度会员' },
  monthly: { en: 'Monthly', zh: '月度会员' },
  yearlyPeriod: { en: 'a year', zh: '每年' },
  monthlyPeriod: { en: 'a month', zh: '每月' },
  yearlyRenewal: {
    en: 'Renews at {{price}} a year.\nCancel any time in your store account.',
    zh: '每年按 {{price}} 自动续订，可随时在商店账户中取消。',
  },
  monthlyRenewal: {
    en: 'Renews at {{price}} a month.\nCancel any time in your store account.',
    zh: '每月按 {{price}} 自动续订，可随时在商店账户中取消。',
  },
  singlePayment: {
    en: 'One payment of {{price}} through the store.\nThe course is yours to keep.',
    zh: '通过商店账户一次性支付 {{price}}，不会续费。',
  },
  course: { en: 'Just this course', zh: '只买这门课' },
  courseDescription: { en: 'Pay once, keep every version', zh: '一次付费，所有版本永久保留' },
  subscribe: { en: 'Subscribe', zh: '订阅' },
  buy: { en: 'Buy this course', zh: '购买这门课' },
  buyFor: { en: 'Buy for {{price}}', zh: '以 {{price}} 购买' },
  manageSubscription: { en: 'Manage subscription', zh: '管理订阅' },
  restore: { en: 'Restore purchases', zh: '恢复购买' },
  restored: { en: 'Your purchases are restored.', zh: '已恢复你的购买。' },
  nothingToRestore: { en: 'This store account has no purchases to restore.', zh: '这个商店账户没有可恢复的购买。' },
  loadingPrice: { en: 'Loading price', zh: '正在获取价格' },
  pricesUnavailable: { en: 'The store’s prices can’t be shown right now.', zh: '暂时无法获取商店价格。' },
  networkError: { en: 'Purchases need a network connection.', zh: '购买需要网络连接。' },
  cancelledError: { en: 'Cancelled. Nothing was charged.', zh: '已取消，没有扣款。' },
  refusedError: {
    en: 'The store declined the request. Check your store account and try again.',
    zh: '商店拒绝了这次请求。请检查商店账户后重试。',
  },
  pendingError: {
    en: 'Your purchase is waiting for approval. It will unlock by itself once approved.',
    zh: '这笔购买正在等待批准，通过后会自动解锁。',
  },
  unavailableError: {
    en: 'The store isn’t available right now. Check that you are signed in, then try again.',
    zh: '商店暂时不可用。请确认已登录后再试。',
  },
  unconfirmedError: {
    en: 'The store hasn’t confirmed this purchase. If you were charged, use Restore purchases.',
    zh: '商店尚未确认这笔购买。如果已经扣款，请点“恢复购买”。',
  },
  timeoutError: {
    en: 'The store is taking too long. Please try again. You won’t be charged twice.',
    zh: '商店响应太慢，请再试一次。不会重复扣款。',
  },
  busyError: {
    en: 'The store is still working on your earlier purchase. Please try again in a moment.',
    zh: '商店还在处理上一笔购买，请稍后再试。',
  },
} as const;
