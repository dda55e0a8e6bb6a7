- level: 5
  skill: listen
  type: match
  promptKey: listenAndMatch
  items:
    - id: 5-listen-match-a
      audioText: 下周活动的分工已经定了。小王去跟各家报社的记者打交道；小李本来要布置会场，现在改为招待客人，会场交给小张；每一笔费用都由小陈把关；至于小刘，他照片拍得好，就发挥他的特长吧。
      pairs:
        - { left: 小王, right: 联系媒体 }
        - { left: 小李, right: 接待嘉宾 }
        - { left: 小张, right: 布置场地 }
        - { left: 小陈, right: 管理资金 }
        - { left: 小刘, right: 负责摄影 }
    - id: 5-listen-match-b
      audioText: 毕业十年，几个同学的变化都很大。小王自己开了一家贸易公司；小李辞去了律师的工作，如今靠出版小说生活；小张倒是当上了律师；小陈留在大学里教物理；小刘回到家乡，种起了小麦。
      pairs:
        - { left: 小王, right: 经营企业 }
        - { left: 小李, right: 文学创作 }
        - { left: 小张, right: 法律服务 }
        - { left: 小陈, right: 从事教育 }
        - { left: 小刘, right: 农业生产 }
    - id: 5-listen-match-c
      audioText: 几位顾客对这套公寓的看法各不相同。王先生说租金超出了他的承受能力；李女士觉得卧室太窄，连衣柜都摆不下；张先生担心楼下的酒吧影响睡眠；陈女士抱怨屋里整天见不到太阳；刘先生则认为离地铁站太远。
      pairs:
        - { left: 王先生, right: 价格过高 }
        - { left: 李女士, right: 空间不足 }
        - { left: 张先生, right: 环境太吵 }
        - { left: 陈女士, right: 光线不好 }
        - { left: 刘先生, right: 交通不便 }

- level: 5
  skill: read
  type: choice
  promptKey: fillBlank
  items:
    - id: 5-read-choice-a
      text: 由于双方在价格上始终无法达成＿＿，这次谈判只好暂时停止。
      answer: 一致
      distractors: [一律, 一旦, 一再, 一向]
    - id: 5-read-choice-b
      text: 他＿＿自己多吃点儿苦，也不愿意给别人添麻烦。
      answer: 宁可
      distractors: [何必, 何况, 与其, 难怪]
    - id: 5-read-choice-c
      text: 采取这项措施以后，市中心交通拥挤的状况得到了明显的＿＿。
      answer: 缓解
      distractors: [缩短, 节省, 推辞, 省略]

- level: 5
  skill: write
  type: free
  promptKey: writeAnswer
  items:
    - id: 5-write-free-a
      text: 有人认为网络使人们的沟通能力下降了，你是否赞成？请写六十字左右，用上“逐渐”“导致”和“与其……不如……”。
    - id: 5-write-free-b
      text: 选择职业时，待遇和兴趣哪个更重要？请写六十字左右，用上“毕竟”“发挥”和“哪怕……也……”。
    - id: 5-write-free-c
      text: 请谈谈你克服困难的一次经历。写六十字左右，用上“面临”“幸亏”和“从而”。

- level: 5
  skill: speak
  type: speaking
  items:
    - id: 5-speak-speaking-a
      text: 面对激烈的竞争，企业必须及时调整经营方式。
    - id: 5-speak-speaking-b
      text: 这座建筑风格独特，吸引了无数游客前来欣赏。
    - id: 5-speak-speaking-c
      text: 经过反复谈判，双方终于消除矛盾，签订了合同。
