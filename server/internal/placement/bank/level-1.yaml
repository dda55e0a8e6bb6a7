- level: 1
  skill: listen
  type: choice
  promptKey: listenAndAnswer
  items:
    - id: 1-listen-choice-a
      audioText: 李先生的女儿今年七岁。
      text: 他的女儿几岁？
      answer: 七岁
      distractors: [三岁, 四岁, 九岁, 十岁]
    - id: 1-listen-choice-b
      audioText: 王老师明天去医院。
      text: 王老师明天去哪儿？
      answer: 医院
      distractors: [学校, 商店, 饭店, 北京]
    - id: 1-listen-choice-c
      audioText: 爸爸在家看书，妈妈在商店买水果。
      text: 爸爸在做什么？
      answer: 看书
      distractors: [买水果, 看电视, 睡觉, 喝茶]

- level: 1
  skill: read
  type: match
  promptKey: matchPictures
  items:
    - id: 1-read-match-a
      pairs:
        - { picture: cat, right: 猫 }
        - { picture: dog, right: 狗 }
        - { picture: books, right: 书 }
        - { picture: airplane, right: 飞机 }
        - { picture: red-apple, right: 苹果 }
    - id: 1-read-match-b
      pairs:
        - { picture: cooked-rice, right: 米饭 }
        - { picture: teacup-without-handle, right: 茶 }
        - { picture: laptop, right: 电脑 }
        - { picture: taxi, right: 出租车 }
        - { picture: chair, right: 椅子 }
    - id: 1-read-match-c
      pairs:
        - { picture: television, right: 电视 }
        - { picture: hospital, right: 医院 }
        - { picture: t-shirt, right: 衣服 }
        - { picture: money-bag, right: 钱 }
        - { picture: cloud-with-rain, right: 下雨 }
