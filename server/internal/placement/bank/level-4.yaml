- level: 4
  skill: listen
  type: choice
  promptKey: listenAndAnswer
  items:
    - id: 4-listen-choice-a
      audioText: 小张本来打算坐飞机去上海出差，没想到航班被取消了。他只好改坐火车，结果比原来的计划晚到了三个小时。
      text: 关于小张，可以知道什么？
      answer: 没能按时到达
      distractors: [错过了火车, 提前到了上海, 放弃了出差, 忘了带护照]
    - id: 4-listen-choice-b
      audioText: 很多人以为小刘换工作是因为收入太低，其实他对工资挺满意的，只是经常加班，实在没有时间陪孩子。
      text: 小刘为什么换工作？
      answer: 想多照顾家人
      distractors: [觉得工资不高, 跟同事关系不好, 公司离家太远, 打算出国留学]
    - id: 4-listen-choice-c
      audioText: 这家餐厅的菜味道一般，价格也不便宜，可是每天都有很多顾客排队，主要是因为坐在窗边就能看到美丽的大海。
      text: 这家餐厅为什么受欢迎？
      answer: 景色很美
      distractors: [味道很好, 价格很低, 服务热情, 交通方便]

- level: 4
  skill: read
  type: match
  promptKey: matchOpposites
  items:
    - id: 4-read-match-a
      pairs:
        - { left: 成功, right: 失败 }
        - { left: 增加, right: 减少 }
        - { left: 复杂, right: 简单 }
        - { left: 安全, right: 危险 }
        - { left: 表扬, right: 批评 }
    - id: 4-read-match-b
      pairs:
        - { left: 粗心, right: 仔细 }
        - { left: 接受, right: 拒绝 }
        - { left: 紧张, right: 放松 }
        - { left: 暂时, right: 永远 }
        - { left: 暖和, right: 凉快 }
    - id: 4-read-match-c
      pairs:
        - { left: 节约, right: 浪费 }
        - { left: 提前, right: 推迟 }
        - { left: 允许, right: 禁止 }
        - { left: 热闹, right: 安静 }
        - { left: 正确, right: 错误 }

- level: 4
  skill: read
  type: order
  promptKey: orderClauses
  items:
    - id: 4-read-order-a
      words: [我原来以为京剧很无聊, 直到看了一场表演, 才发现它其实很精彩, 从那以后就爱上了它]
    - id: 4-read-order-b
      words: [刚到北方的时候, 我很不适应这里的气候, 不过住了半年以后, 也就慢慢习惯了]
    - id: 4-read-order-c
      words: [这台空调用了十年了, 最近不仅声音很大, 而且经常出问题, 所以我决定换台新的]

- level: 4
  skill: write
  type: order
  items:
    - id: 4-write-order-a
      words: [这个, 消息, 让, 大家, 感到, 十分吃惊。]
    - id: 4-write-order-b
      words: [这篇, 文章, 是, 由, 王教授, 翻译的。]
    - id: 4-write-order-c
      words: [抽烟, 对, 身体, 没有, 任何, 好处。]
