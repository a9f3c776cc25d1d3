export const legal = {
  terms: { en: 'Terms', zh: '使用条款' },
  freeHeading: { en: 'What is free', zh: '免费的部分' },
  freeBody: {
    en: 'Cases, the stamp camera, the journal and the first three days of Learning to see are free, with no time limit.',
    zh: '案例、邮票相机、手账和《学会看》的前三天都是免费的，没有时间限制。',
  },
  membershipHeading: { en: 'Membership', zh: '会员' },
  membershipBody: {
    en: 'Membership opens every course. It is charged to your App Store or Google Play account at the price shown, and renews each month or year until you cancel. To avoid the next charge, cancel in your store account at least 24 hours before the period ends. You keep access until then.',
    zh: '会员可以学习全部课程。费用按页面显示的价格从你的 App Store 或 Google Play 账户扣除，并按月或按年自动续订，直到你取消。如不想续订，请至少在当期结束前 24 小时到商店账户中取消，当期内仍可继续使用。',
  },
  coursesHeading: { en: 'Single courses', zh: '单门课程' },
  coursesBody: {
    en: 'A course you buy is yours to keep, in every version. On a new device, sign in to the same store account and use Restore purchases. Purchases do not move between the App Store and Google Play.',
    zh: '买下的课程永久有效，包含它的所有版本。换了设备，登录同一个商店账户，再点“恢复购买”即可。App Store 与 Google Play 之间的购买互不相通。',
  },
  refundsHeading: { en: 'Payments and refunds', zh: '付款与退款' },
  refundsBody: {
    en: 'The store handles payments and refunds under its own terms, including its standard licence for apps. A refund ends the access that the purchase gave.',
    zh: '付款和退款由商店按其条款处理，商店的标准应用许可协议同样适用。退款后，相应的使用权限随之结束。',
  },
  ownershipHeading: { en: 'What is yours', zh: '属于你的内容' },
  ownershipBody: {
    en: 'Your photos, notes, answers and works belong to you. You can still view, edit and export them after a membership ends. The lessons and cases are for your personal use.',
    zh: '你的照片、笔记、回答和作品都属于你，会员到期后仍可查看、编辑和导出。课程与案例仅供你个人使用。',
  },
  privacy: { en: 'Privacy', zh: '隐私' },
  deviceHeading: { en: 'It stays on your device', zh: '一切留在你的设备上' },
  deviceBody: {
    en: 'Linger has no account, server, advertising or analytics. Your photos, notes, answers and works are stored on this device, and we never receive them.',
    zh: '留意没有账户、服务器、广告，也不做数据统计。你的照片、笔记、回答和作品都存在这台设备上，我们不会收到。',
  },
  photosHeading: { en: 'Camera and photos', zh: '相机与照片' },
  photosBody: {
    en: 'The camera is on only while you can see its preview. Linger reads only the photos you pick, and adds to your photo library only when you export. It never asks for your location or microphone, and the images it stores or shares carry no location data.',
    zh: '只有在你看得到取景画面时，相机才会开启。留意只读取你选中的照片，也只在你导出时写入相册。它从不请求位置或麦克风权限，保存和分享的图片都不带位置信息。',
  },
  purchasesHeading: { en: 'Purchases', zh: '购买' },
  purchasesBody: {
    en: 'Linger contacts the App Store or Google Play to show prices, make purchases and check what you own. It never sees your payment details.',
    zh: '留意会连接 App Store 或 Google Play，用来显示价格、完成购买和核对已购内容。它看不到你的付款信息。',
  },
  backupsHeading: { en: 'Sharing and backups', zh: '分享与备份' },
  backupsBody: {
    en: 'A shared image, PDF or backup file goes only where you send it. A backup file is not encrypted, so keep it somewhere you trust. On iPhone and iPad, your own device backup, in iCloud or on a computer, includes Linger’s data. On Android, Linger opts out of the system’s cloud backup.',
    zh: '分享的图片、PDF 和备份文件，只会去往你指定的地方。备份文件没有加密，请存放在可信的位置。在 iPhone 和 iPad 上，你自己的整机备份（iCloud 或电脑）会包含留意的数据；在 Android 上，留意不参与系统的云备份。',
  },
  deletionHeading: { en: 'Deleting', zh: '删除' },
  deletionBody: {
    en: 'Deleting the app deletes everything it stored on this device. We have no copy to give back, so make a backup first if you want to keep it.',
    zh: '删除应用，会一并删除它在这台设备上保存的所有内容。我们没有副本可以找回，想保留的话请先备份。',
  },
} as const;
