// A change to what the app or the server stores or sends needs a change to both texts.
export const POLICY_TEXT = {
  ar: {
    title: "سياسة الخصوصية في نقرة",
    contactHeading: "التواصل مع المزوّد",
    sections: [
      {
        heading: "الجهة المسؤولة",
        paragraphs: [
          "نقرة تطبيق لموظفي المكان، يسجّل ما يشحنه الزوار في بطاقات المكان وما يدفعونه منها. المكان هو من يقرر ما يُدخَل، ومزوّد خدمة نقرة يشغّل الخادم الذي يحفظه. لا يحتاج الزائر إلى تطبيق أو حساب.",
        ],
      },
      {
        heading: "ما يُحفظ عن الزوار",
        paragraphs: [
          "لكل بطاقة: رقمها التسلسلي واسمها، ورصيدها وتأمينها وحالتها، والرد على شروط المكان ولغته، واسم صاحبها إذا أدخله الموظف. تقرأ نقرة الرقم التسلسلي فقط ولا تكتب شيئًا على البطاقة.",
          "لكل شحن ودفع واسترداد: المبلغ والوقت ونقطة البيع والأصناف والإكرامية وطريقة الدفع ورقم الإيصال أو الحوالة وأي ملاحظة أو سبب. لا تطلب نقرة رقم بطاقة الزائر البنكية ولا رقم هاتفه ولا عنوانه.",
        ],
      },
      {
        heading: "ما يُحفظ عن الموظفين والهواتف",
        paragraphs: [
          "بريد المكان الإلكتروني ورقم التواصل معه واسمه المستعار للحوالات، وبصمة رقمية (hash) لكلمة مروره. اسم كل موظف ودوره ومكان عمله وبصمة رقمية لرمزه السري، وما سُجّل باسمه من حركات وإكراميات وجرد للنقدية وتعديلات. ورسوم كل بائع ودفعاته.",
          "اسم كل هاتف كما يظهر في نظامه، ومعرّف عشوائي له، ورقمه في المكان، وإصدار التطبيق، وآخر مزامنة، وآخر من استخدمه، وأي حركة أرسلها ولم يتمكن الخادم من تسجيلها.",
          "ليعمل الهاتف دون إنترنت يحتفظ بأرصدة البطاقات، والحركات الأخيرة والتي لم تُرسل، وأسماء موظفيه وبصمات رموزهم السرية. تُحذف هذه البيانات عند تسجيل خروج الهاتف.",
        ],
      },
      {
        heading: "من يطّلع عليها",
        paragraphs: [
          "تطّلع إدارة المكان على كل سجلاته ويمكنها تصديرها. يرى باقي الموظفين رصيد البطاقة وآخر حركاتها وسجلات مكان عملهم، ولا يرى اسم صاحب البطاقة إلا المدخل والإدارة. للمزوّد صلاحية الوصول إلى الخادم. ولا ترى الأماكن الأخرى شيئًا منها.",
          "كل من لديه رابط رصيد البطاقة يستطيع رؤية رصيدها وآخر حركاتها. ولا تستخدم تلك الصفحة ملفات تعريف الارتباط.",
        ],
      },
      {
        heading: "البيانات التقنية",
        paragraphs: [
          "لا توجد في نقرة إعلانات أو أدوات تتبّع. تستخدم NFC والبلوتوث لقراءة البطاقات فقط. يطلب أندرويد 11 وما قبله إذن الموقع للعثور على قارئ البلوتوث، ولا تقرأ نقرة الموقع أبدًا.",
          "يستخدم الخادم عنوان IP للحد من محاولات الدخول الخاطئة ولا يحفظه. وقد تحتفظ استضافة المزوّد بسجلات للاتصالات.",
          "إذا فعّل المزوّد تقارير الأعطال يرسلها التطبيق والخادم إلى خدمة Sentry. يحتوي التقرير على نوع الخطأ وموضعه في البرنامج وإصدارات البرامج، وعلى معرّف المكان في تقارير الخادم. ولا يحتوي على اسم أو رقم بطاقة أو رمز سري أو مبلغ.",
        ],
      },
      {
        heading: "مدة الحفظ وطلباتك",
        paragraphs: [
          "الحركات هي السجلات المحاسبية للمكان، ولا يُحذف منها شيء تلقائيًا. ويبقى اسم صاحب البطاقة في سجلها بعد إرجاعها أو استبدالها. للاطلاع على ما حُفظ عنك أو تصحيحه أو إزالة اسمك عن بطاقة، راجع إدارة المكان، وهي تتواصل مع المزوّد عند الحاجة.",
        ],
      },
    ],
  },
  en: {
    title: "Naqra privacy policy",
    contactHeading: "Contact the provider",
    sections: [
      {
        heading: "Who is responsible",
        paragraphs: [
          "Naqra is an app for a venue's staff. It records what guests load onto the venue's cards and spend from them. The venue decides what is entered, and its Naqra provider runs the server that stores it. Guests need no app and no account.",
        ],
      },
      {
        heading: "What is stored about guests",
        paragraphs: [
          "For each card: its chip number and label, balance, deposit and status, the answer to the venue's terms and its language, and the holder's name if staff enter one. Naqra reads only the chip number and writes nothing to the card.",
          "For each top-up, payment and refund: the amount, time, place, items, tip, payment method, slip or transfer reference, and any note or reason. Naqra does not ask for a guest's bank card number, phone number or address.",
        ],
      },
      {
        heading: "What is stored about staff and phones",
        paragraphs: [
          "The venue's email address, contact number, bank transfer alias and a hash of its password. Each person's name, role, place of work and a hash of their PIN, with the payments, tips, cash counts and changes recorded under their name. Each vendor's fees and payouts.",
          "Each phone's name as its system reports it, a random identifier, its number in the venue, app version, last sync, last user, and any record that it sent and the server could not book.",
          "To work without a connection, a phone keeps card balances, recent and unsent payments, and the names and PIN hashes of its own staff. Signing the phone out deletes them.",
        ],
      },
      {
        heading: "Who can see it",
        paragraphs: [
          "The venue's managers see all of the venue's records and can export them. Other staff see a card's balance and recent movements and the records of their own place of work; only the entrance and managers see a holder's name. The provider has access to the server. Other venues see nothing.",
          "Anyone who has a card's balance link can see that card's balance and recent movements. That page sets no cookies.",
        ],
      },
      {
        heading: "Technical data",
        paragraphs: [
          "Naqra has no advertising and no analytics. It uses NFC and Bluetooth only to read cards. Android 11 and older ask for the location permission to find a Bluetooth reader; Naqra never reads the location.",
          "The server uses a request's IP address to limit wrong sign-in attempts, and does not save it. The provider's hosting may keep access logs.",
          "If the provider switches on error reports, the app and the server send them to Sentry. A report holds the kind of error, its position in the code, software versions and, from the server, the venue's identifier. It holds no name, chip number, PIN or amount.",
        ],
      },
      {
        heading: "How long it is kept, and your requests",
        paragraphs: [
          "Payments are the venue's accounting records, and nothing is deleted automatically. The record of a returned or replaced card keeps its holder's name. To see or correct what is stored about you, or to have your name removed from a card, ask the venue, which can contact its provider.",
        ],
      },
    ],
  },
};
