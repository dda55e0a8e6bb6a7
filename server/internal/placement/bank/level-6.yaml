- level: 6
  skill: listen
  type: choice
  promptKey: listenAndAnswer
  items:
    - id: 6-listen-choice-a
      audioText: 不少企业在市场繁荣时盲目扩张，一旦形势逆转，资金周转不灵，便陷入困境。反倒是那些看似保守、稳扎稳打的公司，往往能在萧条中站稳脚跟。
      text: 说话人最可能赞同哪种观点？
      answer: 经营切忌冒进
      distractors: [扩张贵在迅速, 萧条时宜借贷, 保守必遭淘汰, 繁荣难以预测]
    - id: 6-listen-choice-b
      audioText: 这部影片的画面无可挑剔，演员阵容也堪称豪华，遗憾的是情节漏洞百出，人物的转变缺乏铺垫，观众很难产生共鸣。
      text: 说话人认为这部影片的主要缺陷是什么？
      answer: 剧本经不起推敲
      distractors: [画面过于粗糙, 演员缺乏名气, 配乐喧宾夺主, 宣传言过其实]
    - id: 6-listen-choice-c
      audioText: 古镇开发以来，游客络绎不绝，居民的收入也节节攀升。然而，传统店铺纷纷让位于千篇一律的纪念品商店，昔日的韵味已荡然无存。
      text: 说话人对什么感到惋惜？
      answer: 古镇丧失了特色
      distractors: [游客日益稀少, 居民收入下滑, 建筑遭到拆除, 纪念品过于昂贵]

- level: 6
  skill: listen
  type: order
  promptKey: listenAndOrderEvents
  items:
    - id: 6-listen-order-a
      audioText: 老周如今热衷于慈善事业。当年他的工厂倒闭后，他一度靠摆摊维持生计，后来凭借一项专利东山再起。很少有人知道，早在办厂之前，他还在部队服役过五年。
      words: [参军入伍, 企业破产, 街头谋生, 靠发明翻身, 投身公益]
    - id: 6-listen-order-b
      audioText: 林女士的回忆录上个月刚刚问世。动笔之前，她在山区支教多年。她之所以去支教，是因为一场大病让她重新审视了人生；而患病前夕，她刚被提拔为总裁，在那以前则一直旅居海外。
      words: [侨居国外, 获得晋升, 身患重病, 下乡任教, 出版著作]
    - id: 6-listen-order-c
      audioText: 这座建筑现已改作美术馆，此前曾荒废了数十年。荒废的起因是一场火灾，失火时它正被用作仓库。不过追溯起来，它最初其实是一位富商的住宅。
      words: [私人居住, 储存货物, 遭到焚烧, 长期闲置, 陈列画作]

- level: 6
  skill: read
  type: match
  promptKey: matchMeanings
  items:
    - id: 6-read-match-a
      pairs:
        - { left: 画蛇添足, right: 做了多余的事 }
        - { left: 半途而废, right: 没有坚持到底 }
        - { left: 雪上加霜, right: 处境更加糟糕 }
        - { left: 一丝不苟, right: 做事极其细致 }
        - { left: 家喻户晓, right: 知名度非常高 }
    - id: 6-read-match-b
      pairs:
        - { left: 津津有味, right: 兴趣十分浓厚 }
        - { left: 锦上添花, right: 使好的更好 }
        - { left: 无动于衷, right: 内心毫无触动 }
        - { left: 川流不息, right: 车辆来往不断 }
        - { left: 得不偿失, right: 代价大于收获 }
    - id: 6-read-match-c
      pairs:
        - { left: 急功近利, right: 只图眼前成效 }
        - { left: 举世瞩目, right: 受到各国关注 }
        - { left: 斩钉截铁, right: 态度坚决果断 }
        - { left: 微不足道, right: 小得不值一提 }
        - { left: 莫名其妙, right: 让人无法理解 }

- level: 6
  skill: write
  type: order
  items:
    - id: 6-write-order-a
      words: [这项, 举措, 旨在, 遏制, 日益, 猖獗的, 走私活动。]
    - id: 6-write-order-b
      words: [双方的, 分歧, 已然, 到了, 难以, 调和的, 地步。]
    - id: 6-write-order-c
      words: [这番, 言论, 无异于, 给, 动荡的, 局势, 火上浇油。]
