import type { DamagedArea, Urgency } from '@garage/core/assistant/analysis';

type Words = [en: string, ka: string, ru: string];

interface CannedAnswer {
  causes: [likelihood: number, urgency: Urgency, ...title: Words][];
  suggestions: [kind: 'part' | 'service', ...name: Words][];
  damage?: { severity: DamagedArea['severity']; area: Words; repair: Words }[];
}

/** The first whose words occur is given. */
export const BY_SYMPTOM: (CannedAnswer & { words: RegExp })[] = [
  {
    words: /brak|მუხრუჭ|тормо[зж]/i,
    causes: [
      [0.6, 'medium', 'Worn brake pads', 'გაცვეთილი სამუხრუჭე ხუნდები', 'Износ тормозных колодок'],
      [0.25, 'medium', 'Warped brake discs', 'დეფორმირებული სამუხრუჭე დისკები', 'Деформация тормозных дисков'],
      [0.15, 'high', 'Failing brake booster', 'მუხრუჭის გამაძლიერებლის გაუმართაობა', 'Отказ усилителя тормозов'],
    ],
    suggestions: [
      ['service', 'Brake inspection', 'მუხრუჭების შემოწმება', 'Проверка тормозов'],
      ['part', 'Front brake pads', 'წინა სამუხრუჭე ხუნდები', 'Передние тормозные колодки'],
    ],
  },
  {
    words: /overheat|coolant|temperature|steam|ხურ[დე]|ტემპერატურ|ანტიფრიზ|перегре|греется|температур|антифриз/i,
    causes: [
      [0.5, 'high', 'Coolant leak', 'ანტიფრიზის გაჟონვა', 'Утечка антифриза'],
      [0.3, 'high', 'Stuck thermostat', 'გაჭედილი თერმოსტატი', 'Заклинивший термостат'],
      [0.2, 'medium', 'Faulty radiator fan', 'გაუმართავი ვენტილატორი', 'Неисправный вентилятор радиатора'],
    ],
    suggestions: [
      ['service', 'Cooling system test', 'გაგრილების სისტემის შემოწმება', 'Проверка системы охлаждения'],
      ['part', 'Thermostat', 'თერმოსტატი', 'Термостат'],
    ],
  },
  {
    words: /\boil|smok|ზეთ|კვამლ|масл|дым/i,
    causes: [
      [0.45, 'medium', 'Worn piston rings', 'გაცვეთილი დგუშის რგოლები', 'Износ поршневых колец'],
      [0.35, 'low', 'Leaking gasket or seal', 'შუასადების ან ჩობლის გაჟონვა', 'Течь прокладки или сальника'],
      [0.2, 'low', 'Blocked PCV valve', 'გაჭედილი PCV სარქველი', 'Засор клапана PCV'],
    ],
    suggestions: [
      ['service', 'Compression test', 'კომპრესიის გაზომვა', 'Замер компрессии'],
      ['part', 'PCV valve', 'PCV სარქველი', 'Клапан PCV'],
    ],
  },
  {
    words: /(t|to) start|batter|crank|ქოქ|აკუმულატორ|завод|аккумулятор|стартер/i,
    causes: [
      [0.6, 'medium', 'Weak 12 V battery', 'დასუსტებული აკუმულატორი', 'Слабый аккумулятор'],
      [0.25, 'low', 'Corroded battery terminals', 'დაჟანგული კლემები', 'Окисленные клеммы'],
      [0.15, 'medium', 'Charging fault', 'დამუხტვის სისტემის გაუმართაობა', 'Неисправность системы зарядки'],
    ],
    suggestions: [
      ['service', 'Battery test', 'აკუმულატორის შემოწმება', 'Проверка аккумулятора'],
      ['part', '12 V battery', 'აკუმულატორი', 'Аккумулятор'],
    ],
  },
  {
    words: /steer|wheel|bump|clunk|vibrat|suspension|საჭ[ეი]|ბორბ|ვიბრაც|კაკუნ|рул|кол[её]с|вибрац|подвеск/i,
    causes: [
      [0.45, 'low', 'Wheels out of balance', 'ბორბლების დისბალანსი', 'Дисбаланс колёс'],
      [0.35, 'medium', 'Worn stabiliser links', 'გაცვეთილი სტაბილიზატორის დგარები', 'Износ стоек стабилизатора'],
      [0.2, 'medium', 'Power steering fault', 'საჭის გამაძლიერებლის გაუმართაობა', 'Неисправность усилителя руля'],
    ],
    suggestions: [
      ['service', 'Steering and suspension check', 'სავალი ნაწილის შემოწმება', 'Диагностика ходовой'],
      ['part', 'Stabiliser links', 'სტაბილიზატორის დგარები', 'Стойки стабилизатора'],
    ],
  },
  {
    words: /windshield|windscreen|glass|საქარე|стекл/i,
    causes: [
      [0.7, 'medium', 'Spreading stone chip', 'კენჭისგან გაჩენილი ბზარი', 'Трещина от скола'],
      [0.3, 'medium', 'Heat stress in the glass', 'ტემპერატურის მკვეთრი ცვლილება', 'Перепад температуры'],
    ],
    suggestions: [['part', 'Windscreen', 'საქარე მინა', 'Лобовое стекло']],
  },
  {
    words: /engine|idl|stall|misfire|injector|ძრავ|двигател|мотор|глохн|троит/i,
    causes: [
      [0.45, 'medium', 'Worn spark plugs', 'გაცვეთილი ანთების სანთლები', 'Износ свечей зажигания'],
      [0.3, 'medium', 'Clogged fuel injectors', 'დაბინძურებული ფრქვევანები', 'Засор форсунок'],
      [0.25, 'low', 'Dirty throttle body', 'დაბინძურებული დროსელი', 'Загрязнение дросселя'],
    ],
    suggestions: [
      ['service', 'Engine diagnostics', 'ძრავის დიაგნოსტიკა', 'Диагностика двигателя'],
      ['part', 'Spark plugs', 'ანთების სანთლები', 'Свечи зажигания'],
    ],
  },
];

export const ANY_SYMPTOM: CannedAnswer = {
  causes: [
    [0.4, 'low', 'Loose or worn mounting', 'მოშვებული ან გაცვეთილი სამაგრი', 'Ослабленное крепление'],
    [0.3, 'low', 'Faulty sensor or wiring', 'სენსორის ან სადენის გაუმართაობა', 'Неисправность датчика или проводки'],
  ],
  suggestions: [['service', 'General inspection', 'ზოგადი დათვალიერება', 'Общий осмотр']],
};

export const ANY_DAMAGE: CannedAnswer = {
  damage: [
    {
      severity: 'moderate',
      area: ['Front bumper', 'წინა ბამპერი', 'Передний бампер'],
      repair: ['Plastic repair and repainting', 'პლასტმასის აღდგენა და შეღებვა', 'Ремонт пластика и покраска'],
    },
    {
      severity: 'minor',
      area: ['Left front wing', 'წინა მარცხენა ფრთა', 'Левое переднее крыло'],
      repair: ['Paintless dent removal', 'გასწორება შეღებვის გარეშე', 'Удаление вмятины без покраски'],
    },
  ],
  causes: [[0.4, 'low', 'Broken bumper clips', 'გატეხილი ბამპერის სამაგრები', 'Сломанные крепления бампера']],
  suggestions: [
    ['service', 'Body repair estimate', 'ძარის შეკეთების შეფასება', 'Оценка кузовного ремонта'],
    ['part', 'Bumper clips', 'ბამპერის სამაგრები', 'Крепления бампера'],
  ],
};
