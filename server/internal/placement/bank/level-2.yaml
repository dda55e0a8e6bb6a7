- level: 2
  skill: listen
  type: choice
  promptKey: listenAndAnswer
  items:
    - id: 2-listen-choice-a
      audioText: 小王每天六点起床，七点吃早饭，八点去公司上班。
      text: 小王几点去上班？
      answer: 八点
      distractors: [六点, 七点, 九点, 十点]
    - id: 2-listen-choice-b
      audioText: 妹妹想买红色的衣服，但是太贵了，所以她买了一件白色的。
      text: 妹妹买了什么？
      answer: 白色的衣服
      distractors: [红色的衣服, 黑色的衣服, 白色的手表, 红色的手表]
    - id: 2-listen-choice-c
      audioText: 今天下雪了，哥哥没去踢足球，他在房间里看报纸。
      text: 哥哥今天做什么了？
      answer: 看报纸
      distractors: [踢足球, 打篮球, 游泳, 洗衣服]

- level: 2
  skill: read
  type: choice
  promptKey: fillBlank
  items:
    - id: 2-read-choice-a
      text: 我家＿＿学校很近，走路五分钟就到了。
      answer: 离
      distractors: [从, 往, 比, 给]
    - id: 2-read-choice-b
      text: 哥哥二十岁，我十八岁，哥哥＿＿我大两岁。
      answer: 比
      distractors: [离, 给, 从, 往]
    - id: 2-read-choice-c
      text: ＿＿今天生病了，所以他没去上班。
      answer: 因为
      distractors: [虽然, 一起, 正在, 非常]

- level: 2
  skill: read
  type: match
  promptKey: matchReplies
  items:
    - id: 2-read-match-a
      pairs:
        - { left: 您贵姓？, right: 我姓张。 }
        - { left: 西瓜怎么卖？, right: 十块一个。 }
        - { left: 机场远吗？, right: 很近。 }
        - { left: 你累不累？, right: 我想休息。 }
        - { left: 你怎么来的？, right: 坐火车。 }
    - id: 2-read-match-b
      pairs:
        - { left: 生日快乐！, right: 谢谢你！ }
        - { left: 你找谁？, right: 我找王医生。 }
        - { left: 要什么颜色？, right: 黑的。 }
        - { left: 几点开始？, right: 晚上七点。 }
        - { left: 外面冷吗？, right: 冷，下雪了。 }
    - id: 2-read-match-c
      pairs:
        - { left: 你听懂了吗？, right: 请再说一次。 }
        - { left: 教室在哪儿？, right: 在左边。 }
        - { left: 羊肉好吃吗？, right: 非常好吃。 }
        - { left: 你为什么没来？, right: 我生病了。 }
        - { left: 等了多长时间？, right: 一个小时。 }

- level: 2
  skill: write
  type: order
  items:
    - id: 2-write-order-a
      words: [那个, 孩子, 跑得, 非常, 快。]
    - id: 2-write-order-b
      words: [这件, 衣服, 的, 颜色, 真, 漂亮。]
    - id: 2-write-order-c
      words: [我, 最, 喜欢的, 运动, 是, 游泳。]

- level: 2
  skill: speak
  type: speaking
  items:
    - id: 2-speak-speaking-a
      text: 我每天早上都去跑步。
    - id: 2-speak-speaking-b
      text: 今天比昨天冷，你要多穿衣服。
    - id: 2-speak-speaking-c
      text: 我哥哥非常喜欢踢足球。
