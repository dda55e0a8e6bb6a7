- level: 3
  skill: listen
  type: order
  promptKey: listenAndOrderEvents
  items:
    - id: 3-listen-order-a
      audioText: 昨天我先把房间打扫干净，然后去银行换钱。从银行出来，我去图书馆借了两本书，最后才去超市。
      words: [打扫房间, 换钱, 借书, 去超市]
    - id: 3-listen-order-b
      audioText: 小李每天起床以后先看新闻，再去公园锻炼。锻炼完了，他回家洗澡，然后开始复习汉语。
      words: [看新闻, 锻炼, 洗澡, 复习]
    - id: 3-listen-order-c
      audioText: 上午我们参加了一个会议。会议结束后，大家一起去爬山。下山以后，我们看了一场比赛，晚上又去买了礼物。
      words: [参加会议, 爬山, 看比赛, 买礼物]

- level: 3
  skill: read
  type: choice
  promptKey: fillBlank
  items:
    - id: 3-read-choice-a
      text: 外面刮风了，请你＿＿门关上。
      answer: 把
      distractors: [被, 向, 跟, 像]
    - id: 3-read-choice-b
      text: ＿＿小李以外，别的同学都参加了比赛。
      answer: 除了
      distractors: [为了, 关于, 根据, 如果]
    - id: 3-read-choice-c
      text: 他的汉语说得越来越好，＿＿和中国人一样了。
      answer: 几乎
      distractors: [必须, 其他, 或者, 多么]

- level: 3
  skill: write
  type: free
  promptKey: writeAnswer
  items:
    - id: 3-write-free-a
      text: 你周末经常做什么？请写三句话，用上“如果”和“一边……一边……”。
    - id: 3-write-free-b
      text: 请介绍你住的城市。写三句话，用上“附近”和“不但……而且……”。
    - id: 3-write-free-c
      text: 你是怎么学习汉语的？请写三句话，用上“为了”和“越来越”。

- level: 3
  skill: speak
  type: speaking
  items:
    - id: 3-speak-speaking-a
      text: 如果明天不刮风，我们就去公园骑自行车。
    - id: 3-speak-speaking-b
      text: 请把护照放在包里，别忘记带雨伞。
    - id: 3-speak-speaking-c
      text: 附近的超市虽然不大，但是水果特别新鲜。
