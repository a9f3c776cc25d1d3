interface FrontPageCopy {
  masthead: string;
  dateline: string[];
  headline: string;
  caption: string;
  leadParagraphs: string[];
  briefsHeading: string;
  briefs: [headline: string, body: string][];
  features: [headline: string, body: string][];
}

export const ENGLISH_COPY: FrontPageCopy = {
  masthead: 'The Riverside Post',
  dateline: ['Saturday 17 April', 'News from both banks', 'Sunny, 16°C'],
  headline: 'Footbridge opens at last',
  caption: 'The new bridge, seen from the ferry steps early on Friday.',
  leadParagraphs: [
    'The two halves of the town are four minutes apart this morning. The red footbridge opened on Friday after two years of work, and a queue had formed before the ribbon was cut.',
    'Until now the walk from the market to the school took half an hour by the road. The new deck is wide enough for two prams to pass, with a bench at the top for anyone who wants to watch the boats.',
    'Cyclists are asked to ride slowly. Lamps under the handrail will stay on until midnight, and the old ferry will still run on Sundays through the summer.',
  ],
  briefsHeading: 'In brief',
  briefs: [
    [
      'Library stays open later',
      'From Monday the reading room will close at nine. The tables by the window now have lamps of their own.',
    ],
    [
      'First swallows return',
      'Two were seen over the boathouse on Tuesday, five days earlier than last year. Their old nest is still there.',
    ],
    [
      'Clock is put right',
      'The market clock, three minutes slow since the new year, has been cleaned. It strikes again at noon today.',
    ],
    ['Pool fills for May', 'The open-air pool has fresh paint. Season tickets go on sale next week.'],
  ],
  features: [
    [
      'Forty pear trees for Mill Lane',
      'Neighbours spent last weekend planting the verge from the corner shop to the lock. Each house will water one tree. The first fruit is expected in four years, and anyone passing may pick it.',
    ],
    [
      'Café mends its 500th toaster',
      'The monthly workshop in the station hall has reached a round number. Most faults take ten minutes to fix, and most are crumbs. Bring lamps, radios and torn coats on the first Saturday.',
    ],
  ],
};

export const CHINESE_COPY: FrontPageCopy = {
  masthead: '河畔早报',
  dateline: ['4月17日　星期六', '两岸街坊的身边事', '晴　16℃'],
  headline: '盼了两年，步行桥通了',
  caption: '周五清晨，从渡口石阶上望见的新桥。',
  leadParagraphs: [
    '从今天起，小城两岸只隔四分钟。历时两年建成的红色步行桥昨日开放，还没剪彩，桥头就排起了长队。',
    '过去从菜场到学校，要沿公路绕行半小时。新桥的桥面容得下两辆婴儿车并行，最高处还设了一条长椅，想看船的人可以坐下来慢慢看。',
    '骑车过桥请放慢速度。扶手下的小灯每晚亮到十二点。老渡船也不会停，整个夏天，每逢周日照常摆渡，票价不变。桥头的早点摊今天六点就开了张，头一锅豆浆不到七点便卖完了。',
  ],
  briefsHeading: '简讯',
  briefs: [
    ['图书馆延长开放', '下周一起，阅览室改为晚上九点关门。靠窗的一排书桌都添了台灯，门外的还书箱全天可用。'],
    ['头一批燕子回来了', '周二有人在船坞上空看见两只，比去年早了五天。屋檐下的旧巢还在，它们正忙着衔泥修补。'],
    ['老钟不再慢三分', '菜场的大钟入冬后一直慢三分钟，现已清洗校准，今天正午恢复报时。'],
    ['露天泳池五月开放', '池壁已粉刷一新，本月底开始放水。季票下周起在南门发售，儿童半价。'],
  ],
  features: [
    [
      '磨坊巷种下四十棵梨树',
      '上个周末，街坊们从巷口小店一直种到了水闸边，每户认养一棵，轮流浇水。头一批梨预计四年后成熟，到时候路过的人都可以摘一个来尝尝鲜。',
    ],
    [
      '修理铺修好第五百只水壶',
      '车站大厅每月一次的义务修理，本月凑满了整数。多数毛病十分钟就能解决。台灯、收音机和开线的外套，都可以在每月头一个周六带来，不收工钱。',
    ],
  ],
};
